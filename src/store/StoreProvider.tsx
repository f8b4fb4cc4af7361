import { weakMapMemoize } from '@reduxjs/toolkit';
import { useEffect, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { ServicesContext } from '../services/ServicesContext';
import type { Services } from '../services/types';
import { createAppStore } from './createAppStore';
import { appBackgrounded, appForegrounded } from './lifecycleSlice';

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
  const store = getStore(services);

  useEffect(
    () =>
      services.device.addForegroundListener(isInForeground =>
        store.dispatch(isInForeground ? appForegrounded() : appBackgrounded()),
      ),
    [services, store],
  );

  return (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
}
