import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';

export function ScanScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Scan" variant="back" />}>
      {null}
    </Screen>
  );
}
