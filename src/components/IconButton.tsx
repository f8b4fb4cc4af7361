import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size, type ColorRole } from '../theme';
import { Icon, type IconSource } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconSource;
  /** Read by screen readers. */
  label: string;
  color?: ColorRole;
}

export function IconButton({
  icon,
  label,
  color,
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      accessibilityLabel={label}
      style={[styles.button, style]}
      {...props}
    >
      <Icon source={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
