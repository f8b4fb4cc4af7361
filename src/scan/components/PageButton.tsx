import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { radius } from '../../theme';
import type { ScanPage } from '../scan';
import { PageThumbnail } from './PageThumbnail';

export interface PageActions {
  onSelect: (index: number) => void;
  onMove: (fromIndex: number, toIndex: number) => void;
  onDelete: (page: ScanPage, index: number) => void;
}

interface PageButtonProps extends PageActions {
  page: ScanPage;
  index: number;
  isLast: boolean;
  isSelected: boolean;
  hasImage: boolean;
}

/** A thumbnail with the screen reader's equivalents of dragging. */
export function PageButton({
  page,
  index,
  isLast,
  isSelected,
  hasImage,
  onSelect,
  onMove,
  onDelete,
}: PageButtonProps): ReactNode {
  const { t } = useTranslation();
  const pageNumber = index + 1;
  const actions = [
    index > 0 && { name: 'moveEarlier', label: t('scan.review.moveEarlier') },
    !isLast && { name: 'moveLater', label: t('scan.review.moveLater') },
    { name: 'delete', label: t('common.delete') },
  ].filter(action => action !== false);
  const actionHandlers: Record<string, () => void> = {
    moveEarlier: () => onMove(index, index - 1),
    moveLater: () => onMove(index, index + 1),
    delete: () => onDelete(page, index),
  };

  return (
    <Touchable
      accessibilityLabel={t(`scan.page.${page.status}`, { pageNumber })}
      aria-selected={isSelected}
      accessibilityActions={actions}
      onAccessibilityAction={event =>
        actionHandlers[event.nativeEvent.actionName]?.()
      }
      onPress={() => onSelect(index)}
      style={styles.button}
    >
      <PageThumbnail
        page={page}
        pageNumber={pageNumber}
        isSelected={isSelected}
        hasImage={hasImage}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { borderRadius: radius.chip } });
