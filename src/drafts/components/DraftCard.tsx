import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { NoteBadges } from '../../library/components/NoteBadges';
import { createStyleHook, spacing } from '../../theme';
import { countDraftWords } from '../draft';
import type { DraftChanges, DraftEntry } from '../draftsSlice';
import { BodyInput } from './BodyInput';
import { TitleInput } from './TitleInput';

/** Below this height, as with the keyboard open, the focused input gets the space. */
const MIN_FULL_LAYOUT_HEIGHT = 280;

interface DraftCardProps {
  entry: DraftEntry;
  onChange: (changes: DraftChanges) => void;
}

export function DraftCard({
  entry: { draft, bodyRevision },
  onChange,
}: DraftCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [isShort, setIsShort] = useState(false);
  const [focusedBodyRevision, setFocusedBodyRevision] = useState<number | null>(
    null,
  );
  const wordCount = countDraftWords(draft);
  const isHeadingHidden = isShort && focusedBodyRevision === bodyRevision;

  return (
    <Card
      isLarge
      style={styles.card}
      onLayout={event =>
        setIsShort(
          event.nativeEvent.layout.height < MIN_FULL_LAYOUT_HEIGHT * fontScale,
        )
      }
    >
      <View style={[styles.heading, isHeadingHidden && styles.hidden]}>
        <TitleInput draft={draft} onChangeText={title => onChange({ title })} />
        {!isShort && (
          <NoteBadges {...draft}>
            <Badge label={t('common.wordCount', { count: wordCount })} />
          </NoteBadges>
        )}
      </View>
      <BodyInput
        key={bodyRevision}
        initialText={draft.body}
        onChangeText={body => onChange({ body })}
        onFocusChange={isFocused =>
          setFocusedBodyRevision(isFocused ? bodyRevision : null)
        }
      />
    </Card>
  );
}

const useStyles = createStyleHook(palette => ({
  card: { flex: 1, padding: 0 },
  heading: {
    marginHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: palette.outlineVariant,
  },
  hidden: { display: 'none' },
}));
