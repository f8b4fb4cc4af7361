import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyleHook, radius, spacing } from '../theme';

interface UnsavedWorkRowProps {
  title: string;
  details: string[];
  actionLabel: string;
  onPress: () => void;
}

export function UnsavedWorkRow({
  title,
  details,
  actionLabel,
  onPress,
}: UnsavedWorkRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      accessibilityLabel={[title, ...details].join(', ')}
      accessibilityHint={actionLabel}
      onPress={onPress}
      style={styles.row}
    >
      <Icon source={FileClock} color="onTertiaryContainer" />
      <View style={styles.labels}>
        <Text variant="title" color="onTertiaryContainer">
          {title}
        </Text>
        <Text variant="secondary" color="onTertiaryContainer" numberOfLines={2}>
          {details.join(' · ')}
        </Text>
      </View>
      <Text variant="secondaryStrong" color="onTertiaryContainer">
        {actionLabel}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: palette.tertiaryContainer,
  },
  labels: { flex: 1, alignItems: 'flex-start' },
}));
