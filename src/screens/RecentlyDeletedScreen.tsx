import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';

export function RecentlyDeletedScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="RecentlyDeleted" variant="back" />}>
      {null}
    </Screen>
  );
}
