import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import { createStyleHook, radius } from '../../theme';
import { NotePreview, type NotePreviewProps } from './NotePreview';

export function NoteRow({
  note,
  metadata,
  searchText,
  isCompact,
  ...props
}: NotePreviewProps & TouchableProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const source = t(`library.sources.${note.source}`);
  return (
    <Touchable
      accessibilityLabel={[note.title, source, metadata].join(', ')}
      accessibilityHint={isCompact ? undefined : note.snippet}
      style={styles.card}
      {...props}
    >
      <NotePreview
        note={note}
        metadata={metadata}
        searchText={searchText}
        isCompact={isCompact}
      />
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  card: { borderRadius: radius.card, backgroundColor: palette.surface },
}));
