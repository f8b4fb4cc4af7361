import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/Touchable';
import { useAppDispatch } from '../../store/hooks';
import { radius } from '../../theme';
import { deletePage } from '../editScan';
import type { ScanPage } from '../scan';
import { pageSelected } from '../scanSlice';
import { PageThumbnail } from './PageThumbnail';

interface PageButtonProps {
  scanId: string;
  page: ScanPage;
  index: number;
  isLast: boolean;
  isSelected: boolean;
  hasImage: boolean;
  onMove: (fromIndex: number, toIndex: number) => void;
}

/** A thumbnail with the screen reader's equivalents of dragging. */
export const PageButton = memo(function PageButtonContent({
  scanId,
  page,
  index,
  isLast,
  isSelected,
  hasImage,
  onMove,
}: PageButtonProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const pageNumber = index + 1;
  const actions = [
    index > 0 && { name: 'moveEarlier', label: t('scan.review.moveEarlier') },
    !isLast && { name: 'moveLater', label: t('scan.review.moveLater') },
    { name: 'delete', label: t('common.delete') },
  ].filter(action => action !== false);
  const actionHandlers: Record<string, () => void> = {
    moveEarlier: () => onMove(index, index - 1),
    moveLater: () => onMove(index, index + 1),
    delete: () => dispatch(deletePage(scanId, page, index)),
  };

  return (
    <Touchable
      accessibilityLabel={t(`scan.page.${page.status}`, { pageNumber })}
      aria-selected={isSelected}
      accessibilityActions={actions}
      onAccessibilityAction={event =>
        actionHandlers[event.nativeEvent.actionName]?.()
      }
      onPress={() => dispatch(pageSelected({ scanId, index }))}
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
});

const styles = StyleSheet.create({ button: { borderRadius: radius.chip } });
