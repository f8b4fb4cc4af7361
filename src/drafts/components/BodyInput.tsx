import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextInput } from '../../components/TextInput';
import { spacing } from '../../theme';

interface BodyInputProps {
  /** Read at mount only. Change the component's key to load another text. */
  initialText: string;
  onChangeText: (body: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

/** Uncontrolled, because a controlled input sends the whole text to the native view on each keystroke. */
export function BodyInput({
  initialText,
  onChangeText,
  onFocusChange,
}: BodyInputProps): ReactNode {
  const { t } = useTranslation();
  const [defaultValue] = useState(initialText);
  return (
    <TextInput
      accessibilityLabel={t('editor.bodyLabel')}
      variant="reading"
      placeholder={t('editor.bodyPlaceholder')}
      defaultValue={defaultValue}
      onChangeText={onChangeText}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      multiline
      importantForAutofill="no"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    verticalAlign: 'top',
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
});
