import Copy from 'lucide-react-native/icons/copy';
import FileDown from 'lucide-react-native/icons/file-down';
import Languages from 'lucide-react-native/icons/languages';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Toolbar, type ToolbarAction } from '../../components/Toolbar';
import { useExclusiveTask } from '../../components/useExclusiveTask';
import type { AppliedTranslation } from '../../drafts/applyTranslation';
import type { NoteContent } from '../../library/types';
import { useAppDispatch } from '../../store/hooks';
import { snackbarShown } from '../../store/snackbarSlice';
import { TranslateSheet } from '../../translation/components/TranslateSheet';
import { copyNote } from '../copyNote';
import { shareNote } from '../shareNote';
import { ExportSheet } from './ExportSheet';

interface NoteToolbarProps {
  leadingAction: ToolbarAction;
  /** Called at each tap, so that an editor can flush its pending text. */
  getContent: () => NoteContent;
  /** The Translate sheet closes if the result is true. */
  onApplyTranslation: (
    translation: AppliedTranslation,
  ) => boolean | Promise<boolean>;
}

interface OpenSheet {
  name: 'translate' | 'export';
  content: NoteContent;
}

/** The `bottomBar` of the Editor and Note screens. */
export function NoteToolbar({
  leadingAction,
  getContent,
  onApplyTranslation,
}: NoteToolbarProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runExclusiveTask = useExclusiveTask();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  function runWithContent(action: (content: NoteContent) => void): void {
    const content = getContent();
    if (content.body.trim() === '') {
      dispatch(snackbarShown({ message: t('sharing.emptyNote') }));
    } else {
      action(content);
    }
  }

  const actions: ToolbarAction[] = [
    leadingAction,
    {
      icon: Copy,
      label: t('sharing.copy'),
      onPress: () =>
        runWithContent(content => void dispatch(copyNote(content))),
    },
    {
      icon: Languages,
      label: t('translation.translate'),
      onPress: () =>
        runWithContent(content => setSheet({ name: 'translate', content })),
    },
    {
      icon: FileDown,
      label: t('sharing.export'),
      onPress: () =>
        runWithContent(content => setSheet({ name: 'export', content })),
    },
    {
      icon: Share2,
      label: t('sharing.share'),
      onPress: () =>
        runWithContent(content =>
          runExclusiveTask(() => dispatch(shareNote(content))),
        ),
    },
  ];

  return (
    <>
      <Toolbar actions={actions} />
      {sheet?.name === 'translate' && (
        <TranslateSheet
          content={sheet.content}
          onApply={onApplyTranslation}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'export' && (
        <ExportSheet content={sheet.content} onClose={closeSheet} />
      )}
    </>
  );
}
