import { useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { ServicesContext } from '../services/ServicesContext';
import type { Services } from '../services/types';
import { createAppStore } from './createAppStore';
import { appBackgrounded, appForegrounded } from './lifecycleSlice';

interface StoreProviderProps {
  services: Services;
  children: ReactNode;
}

export function StoreProvider({
  services,
  children,
}: StoreProviderProps): ReactNode {
  const [store] = useState(() => createAppStore(services));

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
