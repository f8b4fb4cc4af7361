import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { ServicesContext } from '../services/ServicesContext';
import type { Services } from '../services/types';
import { createAppStore } from './createAppStore';

// Android can recreate the activity, and so remount the app, while JavaScript
// keeps running. A second store would compete with the first for the drafts.
const getStore = weakMapMemoize(createAppStore);

interface StoreProviderProps {
  services: Services;
  children: ReactNode;
}

export function StoreProvider({
  services,
  children,
}: StoreProviderProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <Provider store={getStore(services)}>{children}</Provider>
    </ServicesContext>
  );
}
