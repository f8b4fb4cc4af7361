import { useState, type ReactNode } from 'react';
import { useAppSelector } from '../store/hooks';
import { SubscriptionOffer } from '../subscription/components/SubscriptionOffer';
import { VerificationProgress } from '../subscription/components/VerificationProgress';
import { selectIsPro } from '../subscription/entitlementSlice';
import { usePaywallRoute } from '../subscription/usePaywallRoute';

export function PaywallScreen(): ReactNode {
  const action = usePaywallRoute();
  const isPro = useAppSelector(selectIsPro);
  // The Paywall opens for a subscriber only while the plan is being verified.
  const [wasProOnOpen] = useState(isPro);
  return isPro && wasProOnOpen ? (
    <VerificationProgress />
  ) : (
    <SubscriptionOffer action={action} />
  );
}
