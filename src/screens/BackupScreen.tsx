import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';

export function BackupScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Backup" variant="back" />}>
      {null}
    </Screen>
  );
}
