import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { findDraftWithCapture } from '../drafts/draftsSlice';
import type { StackScreenProps } from '../navigation/types';
import {
  useLeaveConfirmation,
  type LeaveRequest,
} from '../navigation/useLeaveConfirmation';
import { useServices } from '../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { discardScanIfEmpty } from './editScan';
import { createScan } from './scan';
import {
  createScanEntry,
  selectScanEntry,
  selectUnfinishedScans,
  type ScanEntry,
} from './scanSlice';

interface RouteScan extends ScanEntry {
  leaveRequest: LeaveRequest | null;
}

/**
 * Returns the scan that the route names, else the unfinished scan of its
 * draft, else a new one. Opens the Editor when that scan is finished.
 */
export function useRouteScan({
  navigation,
  route,
}: StackScreenProps<'Scan'>): RouteScan {
  const { draftId, scanId } = route.params ?? {};
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const isFocused = useIsFocused();
  const draftScanId = useAppSelector(
    state =>
      selectUnfinishedScans(state).find(scan => scan.draftId === draftId)?.id,
  );
  // The store holds a scan only from its first capture on.
  const [initialEntry] = useState(() =>
    createScanEntry(
      createScan(scanId ?? draftScanId ?? device.createUuid(), draftId ?? null),
    ),
  );
  const entry =
    useAppSelector(state => selectScanEntry(state, initialEntry.scan.id)) ??
    initialEntry;
  const { scan } = entry;
  const resultDraftId = useAppSelector(
    state => findDraftWithCapture(state.drafts, scan.id)?.id,
  );
  const leaveRequest = useLeaveConfirmation(
    scan.pages.length > 0 && !resultDraftId,
  );

  useEffect(() => {
    if (!resultDraftId || !isFocused) {
      return;
    }
    if (resultDraftId === draftId) {
      navigation.goBack();
    } else {
      navigation.replace('Editor', { draftId: resultDraftId });
    }
  }, [draftId, isFocused, navigation, resultDraftId]);

  useEffect(
    () => () => dispatch(discardScanIfEmpty(scan.id)),
    [dispatch, scan.id],
  );

  const selectedPageIndex = Math.min(
    entry.selectedPageIndex,
    scan.pages.length - 1,
  );
  return { ...entry, selectedPageIndex, leaveRequest };
}
