import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings, settingsChanged } from '../settingsSlice';
import { SwitchIndicator } from './SwitchIndicator';

export function AnalyticsRow(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { analyticsEnabled } = useAppSelector(selectSettings);
  return (
    <ListRow
      role="switch"
      aria-checked={analyticsEnabled}
      icon={ChartColumn}
      title={t('settings.analytics')}
      subtitle={t('settings.analyticsDescription')}
      trailing={<SwitchIndicator isOn={analyticsEnabled} />}
      onPress={() =>
        dispatch(settingsChanged({ analyticsEnabled: !analyticsEnabled }))
      }
    />
  );
}
