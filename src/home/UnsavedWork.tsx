import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countDraftWords, type Draft } from '../drafts/draft';
import { selectUnsavedDrafts } from '../drafts/draftsSlice';
import { getDraftTitle } from '../drafts/draftTitle';
import { formatDay, formatClockTime } from '../i18n/format';
import { selectUnfinishedScans } from '../scan/scanSlice';
import { useAppSelector } from '../store/hooks';
import { UnsavedWorkRow } from './UnsavedWorkRow';

function formatDayAndTime(isoDate: string): string {
  return `${formatDay(isoDate)} ${formatClockTime(isoDate)}`;
}

function DraftRow({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <UnsavedWorkRow
      title={t(`home.draft.${draft.noteId === null ? draft.source : 'edit'}`)}
      details={[
        draft.title === null
          ? formatDayAndTime(draft.createdAt)
          : getDraftTitle(draft),
        t('common.wordCount', { count: countDraftWords(draft) }),
      ]}
      actionLabel={t('home.draft.open')}
      onPress={() => navigation.navigate('Editor', { draftId: draft.id })}
    />
  );
}

/** Lists unfinished scans and unsaved drafts. */
export function UnsavedWork(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scans = useAppSelector(selectUnfinishedScans);
  const drafts = useAppSelector(selectUnsavedDrafts);
  return (
    <>
      {scans.map(({ id, createdAt, pageCount }) => (
        <UnsavedWorkRow
          key={id}
          title={t('home.unfinishedScan.title')}
          details={[
            formatDayAndTime(createdAt),
            t('common.pageCount', { count: pageCount }),
          ]}
          actionLabel={t('home.unfinishedScan.continue')}
          onPress={() => navigation.navigate('Scan', { scanId: id })}
        />
      ))}
      {drafts.map(draft => (
        <DraftRow key={draft.id} draft={draft} />
      ))}
    </>
  );
}
