import { useEffect, useState } from 'react';
import type { CaptureFailure } from '../services/scanner/types';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectIsInForeground } from '../store/lifecycleSlice';
import { capturePages } from './capturePages';
import type { CaptureMethod, Scan } from './scan';

export interface FailedCapture {
  method: CaptureMethod;
  status: CaptureFailure;
}

export interface PageCapture {
  failure: FailedCapture | null;
  startCapture: (method: CaptureMethod) => void;
  dismissFailure: () => void;
}

export function usePageCapture(scan: Scan): PageCapture {
  const dispatch = useAppDispatch();
  const { permissions } = useServices();
  const isInForeground = useAppSelector(selectIsInForeground);
  const [failure, setFailure] = useState<FailedCapture | null>(null);

  // The user may return from Settings with the permission granted.
  useEffect(() => {
    if (isInForeground && failure?.status === 'denied') {
      void permissions.isGranted('camera').then(isGranted => {
        if (isGranted) {
          setFailure(null);
        }
      });
    }
  }, [failure, isInForeground, permissions]);

  async function startCapture(method: CaptureMethod): Promise<void> {
    setFailure(null);
    const status = await dispatch(capturePages(scan, method));
    if (status === 'denied' || status === 'unavailable') {
      setFailure({ method, status });
    }
  }

  return {
    failure,
    startCapture: method => void startCapture(method),
    dismissFailure: () => setFailure(null),
  };
}
