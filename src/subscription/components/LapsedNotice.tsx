import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSubscriptionStatus } from '../entitlementSlice';
import { paywallRequested } from '../paywallSlice';

interface LapsedNoticeProps {
  style?: StyleProp<ViewStyle>;
}

/** Renders only for a former subscriber. */
export function LapsedNotice({ style }: LapsedNoticeProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSubscriptionStatus);
  if (status !== 'lapsed' && status !== 'unverified') {
    return null;
  }
  return (
    <Notice
      icon={Lock}
      message={t(`subscription.notices.${status}`)}
      button={{
        label: t(`subscription.statusButtons.${status}`),
        onPress: () => dispatch(paywallRequested('upgrade')),
      }}
      style={style}
    />
  );
}
