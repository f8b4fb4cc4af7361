import Camera from 'lucide-react-native/icons/camera';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Mic from 'lucide-react-native/icons/mic';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

const BENEFITS = [
  { name: 'record', icon: Mic },
  { name: 'scan', icon: ScanText },
  { name: 'camera', icon: Camera },
  { name: 'library', icon: LibraryBig },
] as const;

export function BenefitList(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} style={styles.row}>
          <IconTile icon={icon} variant="small" />
          <Text style={styles.label}>{t(`subscription.benefits.${name}`)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { maxWidth: '100%', alignSelf: 'center', gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flexShrink: 1 },
});
