import FileSearch from 'lucide-react-native/icons/file-search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getBaseLanguageName } from '../../i18n/languageNames';
import { countPages, findPageIndex, type Scan } from '../scan';

/** Explains that pages failed or, if none did, that no page has text. */
export function IncompleteExtraction({ scan }: { scan: Scan }): ReactNode {
  const { t } = useTranslation();
  const failedCount = countPages(scan, 'failed');
  const pageNumber = findPageIndex(scan, 'failed') + 1;
  const title =
    failedCount > 0
      ? t('scan.incomplete.failedTitle', { count: failedCount, pageNumber })
      : t('scan.incomplete.emptyTitle');
  useAnnouncement(title);

  return failedCount > 0 ? (
    <EmptyState
      icon={TriangleAlert}
      tone="error"
      title={title}
      message={t('scan.incomplete.failedMessage')}
    />
  ) : (
    <EmptyState
      icon={FileSearch}
      tone="tertiary"
      title={title}
      message={t('scan.incomplete.emptyMessage', {
        language: getBaseLanguageName(scan.language),
      })}
    />
  );
}
