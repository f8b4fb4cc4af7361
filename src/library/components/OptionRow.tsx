import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Icon, type IconSource } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { createStyleHook, radius } from '../../theme';

interface OptionRowProps {
  title: string;
  icon: IconSource;
  isSelected: boolean;
  onPress: () => void;
}

/** One of the mutually exclusive options of a sheet. */
export function OptionRow({ isSelected, ...props }: OptionRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        isSelected && <Icon source={Check} color="onPrimaryContainer" />
      }
      style={[styles.row, isSelected && styles.selectedRow]}
      {...props}
    />
  );
}

const useStyles = createStyleHook(palette => ({
  row: { borderRadius: radius.tile },
  selectedRow: { backgroundColor: palette.primaryContainer },
}));
