import type { ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type StyleProp,
  type TextStyle,
} from 'react-native';
import { Text } from '../../components/Text';

interface SelectableTextProps {
  style?: StyleProp<TextStyle>;
  children: ReactNode;
}

/**
 * Reading text with selection handles. On iOS a selectable `Text` can only be
 * copied whole, so a read-only input shows it. That input keeps the height of
 * its previous text: give it a new `key` when the text changes.
 */
export function SelectableText({
  style,
  children,
}: SelectableTextProps): ReactNode {
  const text = (
    <Text selectable variant="reading" style={style}>
      {children}
    </Text>
  );
  if (Platform.OS !== 'ios') {
    return text;
  }
  return (
    <TextInput readOnly multiline scrollEnabled={false} style={styles.input}>
      {text}
    </TextInput>
  );
}

const styles = StyleSheet.create({ input: { padding: 0 } });
