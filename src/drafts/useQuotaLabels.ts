import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../store/hooks';
import { selectIsPro } from '../subscription/entitlementSlice';
import {
  selectRemainingRecordingCount,
  selectRemainingScanCount,
} from '../subscription/quotaSlice';
import type { CaptureKind } from './openCapture';

/** Returns labels such as "2 recordings left", or null for a subscriber. */
export function useQuotaLabels(): Record<CaptureKind, string> | null {
  const { t } = useTranslation();
  const isPro = useAppSelector(selectIsPro);
  const recordingCount = useAppSelector(selectRemainingRecordingCount);
  const scanCount = useAppSelector(selectRemainingScanCount);
  if (isPro) {
    return null;
  }
  return {
    record: t('common.recordingsLeft', { count: recordingCount }),
    scan: t('common.scansLeft', { count: scanCount }),
  };
}
