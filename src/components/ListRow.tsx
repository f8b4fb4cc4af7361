import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../theme';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends TouchableProps {
  title: string;
  subtitle?: string;
  icon?: IconSource;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

/** A row of a card or sheet. Without `onPress`, only `trailing` is interactive. */
export function ListRow({
  title,
  subtitle,
  icon,
  trailing,
  hasChevron,
  style,
  ...props
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon source={icon} color="onSurfaceVariant" size={22} />}
      <View style={styles.labels}>
        <Text>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="onSurfaceVariant">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && (
        <Icon source={ChevronRight} color="onSurfaceVariant" size={20} />
      )}
    </>
  );
  if (!props.onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable
      accessibilityLabel={subtitle ? `${title}, ${subtitle}` : title}
      style={[styles.row, style]}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.primaryButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  labels: { flex: 1, alignItems: 'flex-start', paddingVertical: spacing.sm },
});
