import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { TextInput } from '../../components/TextInput';
import { spacing, useIsDarkMode } from '../../theme';

interface BodyInputProps {
  /** Read at mount only. Change the component's key to load another text. */
  initialText: string;
  onChangeText: (body: string) => void;
  onFocusChange: (isFocused: boolean) => void;
}

/**
 * Returns `text` as of the last change of color scheme or font scale. Either
 * change makes React Native reset the native input to its `defaultValue`.
 */
function useDefaultValue(text: string): string {
  const styleKey = `${useIsDarkMode()}/${useWindowDimensions().fontScale}`;
  const [snapshot, setSnapshot] = useState({ styleKey, text });
  if (snapshot.styleKey !== styleKey) {
    setSnapshot({ styleKey, text });
  }
  return snapshot.text;
}

/** Uncontrolled, because a controlled input sends the whole text to the native view on each keystroke. */
export function BodyInput({
  initialText,
  onChangeText,
  onFocusChange,
}: BodyInputProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const defaultValue = useDefaultValue(text);
  return (
    <TextInput
      accessibilityLabel={t('editor.bodyLabel')}
      variant="reading"
      placeholder={t('editor.bodyPlaceholder')}
      defaultValue={defaultValue}
      onChangeText={nextText => {
        setText(nextText);
        onChangeText(nextText);
      }}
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
