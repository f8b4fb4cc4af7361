import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';

export function RecordScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Record" variant="back" />}>
      {null}
    </Screen>
  );
}
