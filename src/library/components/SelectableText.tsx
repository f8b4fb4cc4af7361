import type { ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import { Text } from '../../components/Text';
import { useIsDarkMode } from '../../theme';
import { Highlights, type HighlightsProps } from './Highlights';

interface SelectableTextProps extends HighlightsProps {
  style?: StyleProp<TextStyle>;
}

/**
 * Reading text with selection handles. On iOS a selectable `Text` can only be
 * copied whole, so a read-only input shows it.
 */
export function SelectableText({
  text,
  ranges,
  style,
}: SelectableTextProps): ReactNode {
  const isDarkMode = useIsDarkMode();
  const { fontScale } = useWindowDimensions();
  // The key keeps a selection from moving to the next text of a recycled row.
  const content = (
    <Text key={text} selectable variant="reading" style={style}>
      <Highlights text={text} ranges={ranges} />
    </Text>
  );
  if (Platform.OS !== 'ios') {
    return content;
  }
  // The key remounts the input because an update is unreliable: the input is
  // measured with its previous text, and it ignores a change of style if the
  // text has a fallback font (Chinese, Arabic, emoji).
  return (
    <TextInput
      key={JSON.stringify([text, ranges, isDarkMode, fontScale])}
      readOnly
      multiline
      scrollEnabled={false}
      style={styles.input}
    >
      {content}
    </TextInput>
  );
}

const styles = StyleSheet.create({ input: { padding: 0 } });
