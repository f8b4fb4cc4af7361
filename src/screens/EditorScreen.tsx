import type { ReactNode } from 'react';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';

export function EditorScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Editor" variant="back" />}>
      {null}
    </Screen>
  );
}
