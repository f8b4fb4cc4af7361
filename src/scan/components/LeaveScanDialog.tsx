import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import type { LeaveRequest } from '../../navigation/useLeaveConfirmation';
import { useAppDispatch } from '../../store/hooks';
import { discardScan, suspendScan } from '../editScan';
import type { Scan } from '../scan';

interface LeaveScanDialogProps {
  scan: Scan;
  request: LeaveRequest;
}

export function LeaveScanDialog({
  scan,
  request,
}: LeaveScanDialogProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Dialog
      title={t('scan.leave.title', { count: scan.pages.length })}
      message={t('scan.leave.message')}
      onClose={request.cancel}
    >
      <Button
        label={t('scan.leave.keep')}
        onPress={() => {
          dispatch(suspendScan(scan.id));
          request.confirm();
        }}
      />
      <Button
        label={t('common.discard')}
        tone="error"
        onPress={() => {
          dispatch(discardScan(scan.id));
          request.confirm();
        }}
      />
      <Button label={t('common.cancel')} tone="text" onPress={request.cancel} />
    </Dialog>
  );
}
