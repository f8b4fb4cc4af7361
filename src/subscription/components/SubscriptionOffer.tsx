import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import type { GatedAction } from '../access';
import { entitlementRefreshRequested } from '../entitlementSlice';
import { selectBillingOperation } from '../paywallSlice';
import { useGetPlansQuery } from '../plansApi';
import {
  purchaseProduct,
  restorePurchases,
  type BillingOutcome,
  type BillingThunk,
} from '../purchaseThunks';
import { BenefitList } from './BenefitList';
import { OutcomeNotice } from './OutcomeNotice';
import { PaywallHeading } from './PaywallHeading';
import { PlanPicker } from './PlanPicker';
import { RenewalTerms } from './RenewalTerms';
import { SubscribeButton } from './SubscribeButton';

/** Below this height the offer scrolls, so the prices precede the benefits. */
const MIN_FULL_LAYOUT_HEIGHT = 680;
const MIN_HEIGHT_WITH_LOGO = 750;

export function SubscriptionOffer({
  action,
}: {
  action: GatedAction;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const operation = useAppSelector(selectBillingOperation);
  const { data: plans = [], isFetching, refetch } = useGetPlansQuery();
  const [selectedProductId, setSelectedProductId] = useState<string>();
  const [outcome, setOutcome] = useState<BillingOutcome | null>(null);
  const availableHeight = (height - insets.top - insets.bottom) / fontScale;
  const hasLogo = availableHeight >= MIN_HEIGHT_WITH_LOGO && !outcome;
  const isCompact = availableHeight < MIN_FULL_LAYOUT_HEIGHT;
  const isPurchaseDisabled = operation !== null || outcome === 'pending';
  const selectedPlan =
    plans.find(plan => plan.productId === selectedProductId) ?? plans[0];

  function startOperation(thunk: BillingThunk): void {
    setOutcome(null);
    void dispatch(thunk).then(setOutcome);
  }

  function handleRetry(): void {
    setOutcome(null);
    // A store that could not list prices may also have failed to confirm a renewal.
    dispatch(entitlementRefreshRequested());
    void refetch();
  }

  return (
    <Screen
      header={
        <ScreenHeader variant="close">
          <Button
            label={t('subscription.restore')}
            tone="text"
            isCompact
            isBusy={operation === 'restore'}
            disabled={operation !== null}
            onPress={() => startOperation(restorePurchases())}
          />
        </ScreenHeader>
      }
      footer={
        <>
          {outcome && <OutcomeNotice outcome={outcome} />}
          <SubscribeButton
            plan={selectedPlan}
            isLoading={isFetching}
            isDisabled={isPurchaseDisabled}
            onSubscribe={plan => startOperation(purchaseProduct(plan))}
            onRetry={handleRetry}
          />
          {!isCompact && <RenewalTerms />}
        </>
      }
    >
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <PaywallHeading action={action} hasLogo={hasLogo} />
        {!isCompact && <BenefitList />}
        <PlanPicker
          plans={plans}
          selectedPlan={selectedPlan}
          isLoading={isFetching}
          isDisabled={isPurchaseDisabled}
          onSelect={setSelectedProductId}
        />
        {isCompact && (
          <>
            <RenewalTerms />
            <BenefitList />
          </>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
});
