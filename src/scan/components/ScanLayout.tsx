import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/Screen';
import { useIsPhoneLandscape } from '../../components/useIsPhoneLandscape';
import { spacing } from '../../theme';

interface ScanLayoutProps {
  header: ReactNode;
  children: ReactNode;
  /** Below `children`, or beside them on a phone in landscape. */
  footer: ReactNode;
}

export function ScanLayout({
  header,
  children,
  footer,
}: ScanLayoutProps): ReactNode {
  const isLandscape = useIsPhoneLandscape();
  return (
    <Screen header={header} footer={!isLandscape && footer}>
      <View style={styles.row}>
        <View style={styles.content}>{children}</View>
        {isLandscape && footer ? (
          <View style={styles.sidePanel}>{footer}</View>
        ) : null}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  content: { flex: 1 },
  sidePanel: {
    width: '50%',
    justifyContent: 'center',
    paddingHorizontal: spacing.gutter,
  },
});
