import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '../../components/Button';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { snackbarShown } from '../../store/snackbarSlice';

interface WebLinkProps {
  label: string;
  /** An address from `AppConfig`. Null renders nothing. */
  url: string | null;
  style?: StyleProp<ViewStyle>;
}

export function WebLink({ url, ...props }: WebLinkProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { device } = useServices();
  if (url === null) {
    return null;
  }
  const failureMessage = t('settings.linkFailed', { url });
  return (
    <Button
      role="link"
      tone="text"
      isCompact
      onPress={() => {
        device
          .openUrl(url)
          .catch(() => dispatch(snackbarShown({ message: failureMessage })));
      }}
      {...props}
    />
  );
}
