import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { createStyleHook, fixedColors, radius, spacing } from '../../theme';
import { isDoubleTap } from '../../utils/doubleTap';
import { deletePage } from '../editScan';
import { getImageUri } from '../pageImages';
import type { Scan, ScanPage } from '../scan';
import { PagePreview } from './PagePreview';

interface SelectedPageProps {
  scan: Scan;
  index: number;
}

export function SelectedPage({ scan, index }: SelectedPageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { fileSystem } = useServices();
  const deletionTimeRef = useRef(-Infinity);
  const page = scan.pages[index];
  const pageNumber = index + 1;

  // A double tap would also delete the next page, and Undo restores only one.
  function deleteSelectedPage(selectedPage: ScanPage): void {
    if (!isDoubleTap(deletionTimeRef.current)) {
      deletionTimeRef.current = performance.now();
      dispatch(deletePage(scan.id, selectedPage, index));
    }
  }

  return (
    page && (
      <View style={styles.card}>
        <PagePreview
          key={page.id}
          imageUri={getImageUri(fileSystem, page)}
          pageNumber={pageNumber}
        />
        <IconButton
          icon={Trash}
          color="error"
          label={t('scan.review.deletePage', { pageNumber })}
          onPress={() => deleteSelectedPage(page)}
          style={styles.deleteButton}
        />
      </View>
    )
  );
}

const useStyles = createStyleHook(palette => ({
  card: {
    flex: 1,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    borderRadius: radius.largeCard,
    backgroundColor: palette.surfaceContainer,
  },
  deleteButton: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    backgroundColor: palette.surface,
    boxShadow: `0 1px 4px ${fixedColors.shadow}`,
  },
}));
