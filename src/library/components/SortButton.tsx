import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import type { IconSource } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { selectSettings, settingsChanged } from '../../settings/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SORT_ORDERS, type SortOrder } from '../types';
import { OptionRow } from './OptionRow';

const SORT_ICONS: Record<SortOrder, IconSource> = {
  newest: CalendarArrowDown,
  oldest: CalendarArrowUp,
  title: ArrowDownAZ,
};

export function SortButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={ArrowUpDown}
        label={t('library.sort.button')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet
          title={t('library.sort.title')}
          onClose={() => setIsSheetOpen(false)}
        >
          {SORT_ORDERS.map(sortOrder => (
            <OptionRow
              key={sortOrder}
              title={t(`library.sort.orders.${sortOrder}`)}
              icon={SORT_ICONS[sortOrder]}
              isSelected={sortOrder === settings.sortOrder}
              onPress={() => {
                dispatch(settingsChanged({ sortOrder }));
                setIsSheetOpen(false);
              }}
            />
          ))}
        </BottomSheet>
      )}
    </>
  );
}
