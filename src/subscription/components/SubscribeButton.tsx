import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useAppSelector } from '../../store/hooks';
import { selectBillingOperation } from '../paywallSlice';
import type { Plan } from '../plans';

interface SubscribeButtonProps {
  /** Undefined while the prices are loading or unavailable. */
  plan: Plan | undefined;
  isLoading: boolean;
  isDisabled: boolean;
  onSubscribe: (plan: Plan) => void;
  onRetry: () => void;
}

export function SubscribeButton({
  plan,
  isLoading,
  isDisabled,
  onSubscribe,
  onRetry,
}: SubscribeButtonProps): ReactNode {
  const { t } = useTranslation();
  const operation = useAppSelector(selectBillingOperation);
  if (isLoading) {
    return <Button label={t('subscription.loadingPrices')} disabled />;
  }
  if (!plan) {
    return <Button label={t('subscription.retry')} onPress={onRetry} />;
  }
  if (operation === 'purchase') {
    return <Button label={t('subscription.purchasing')} isBusy />;
  }
  return (
    <Button
      label={t(`subscription.periods.${plan.period}.subscribe`, {
        price: plan.localizedPrice,
      })}
      disabled={isDisabled}
      onPress={() => onSubscribe(plan)}
    />
  );
}
