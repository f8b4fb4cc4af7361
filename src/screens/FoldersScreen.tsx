import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';

export function FoldersScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Folders" variant="back" />}>
      {null}
    </Screen>
  );
}
