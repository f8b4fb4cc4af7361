import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type IconSource } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import {
  createStyleHook,
  radius,
  spacing,
  usePalette,
  type Tone,
} from '../../theme';

interface ExportOptionProps extends TouchableProps {
  icon: IconSource;
  tone: Tone;
  title: string;
  description: string;
  isBusy: boolean;
}

export function ExportOption({
  icon,
  tone,
  title,
  description,
  isBusy,
  ...props
}: ExportOptionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable
      accessibilityLabel={title}
      accessibilityHint={description}
      aria-busy={isBusy}
      style={styles.option}
      {...props}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.labels}>
        <Text variant="title">{title}</Text>
        <Text variant="secondary" color="onSurfaceVariant">
          {isBusy ? t('sharing.preparingFile') : description}
        </Text>
      </View>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette.primary} />
      ) : (
        <Icon source={ChevronRight} color="onSurfaceVariant" size={20} />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(palette => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: palette.background,
  },
  labels: { flex: 1 },
}));
