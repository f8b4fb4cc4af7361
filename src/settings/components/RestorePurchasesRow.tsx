import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { snackbarShown } from '../../store/snackbarSlice';
import { selectBillingOperation } from '../../subscription/paywallSlice';
import { restorePurchases } from '../../subscription/purchaseThunks';
import { usePalette } from '../../theme';

export function RestorePurchasesRow(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const dispatch = useAppDispatch();
  const isBusy = useAppSelector(selectBillingOperation) !== null;

  async function handlePress(): Promise<void> {
    const outcome = await dispatch(restorePurchases());
    if (outcome !== null) {
      dispatch(
        snackbarShown({ message: t(`subscription.outcomes.${outcome}`) }),
      );
    }
  }

  return (
    <ListRow
      icon={RotateCcw}
      title={t('settings.restorePurchases')}
      aria-busy={isBusy}
      disabled={isBusy}
      trailing={
        isBusy && <ActivityIndicator aria-hidden color={palette.primary} />
      }
      onPress={() => void handlePress()}
    />
  );
}
