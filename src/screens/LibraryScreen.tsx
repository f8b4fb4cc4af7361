import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';

export function LibraryScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Library" variant="tab" />}>
      {null}
    </Screen>
  );
}
