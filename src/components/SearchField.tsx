import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, size, spacing, usePalette, type ColorRole } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  label: string;
  onChangeText: (text: string) => void;
  background?: ColorRole;
  style?: StyleProp<ViewStyle>;
}

/** Owns its text: a value passed through a sheet's portal arrives a render late and moves the caret. */
export function SearchField({
  label,
  onChangeText,
  background = 'surface',
  style,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [value, setValue] = useState('');

  function changeText(text: string): void {
    setValue(text);
    onChangeText(text);
  }

  return (
    <View
      style={[styles.field, { backgroundColor: palette[background] }, style]}
    >
      <Icon source={Search} color="onSurfaceVariant" size={22} />
      <TextInput
        role="searchbox"
        accessibilityLabel={label}
        placeholder={label}
        value={value}
        onChangeText={changeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label={t('common.clearSearch')}
          onPress={() => changeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: radius.full,
  },
  input: { flex: 1, minHeight: size.touchTarget + spacing.xs },
});
