import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';

export function NoteScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Note" variant="back" />}>
      {null}
    </Screen>
  );
}
