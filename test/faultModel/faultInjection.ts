import type { Services } from '../../src/services/types';

export interface Fault {
  /** `failure` rejects one storage call. `kill` rejects that call and all later ones. */
  kind: 'failure' | 'kill';
  /** The number of storage calls that succeed first. */
  callIndex: number;
}

export interface FaultInjector {
  services: Services;
  nextFault: Fault | null;
  /** Newest first. */
  failureTimesMs: number[];
  killedAtMs: number | null;
}

/** Wraps every MMKV write, file operation and SQL call of one process. */
export function createFaultInjector(services: Services): FaultInjector {
  function checkFault() {
    const fault = injector.nextFault;
    if (fault?.callIndex === 0 && fault.kind === 'kill') {
      injector.killedAtMs = Date.now();
    }
    injector.nextFault = fault && { ...fault, callIndex: fault.callIndex - 1 };
    if (injector.killedAtMs !== null) {
      throw new Error('Storage call after an injected kill');
    }
    if (fault?.callIndex === 0) {
      injector.failureTimesMs.unshift(Date.now());
      throw new Error('Injected storage failure');
    }
  }

  function wrapAsyncMethods<Target>(
    target: Target,
    names: (keyof Target)[],
  ): Target {
    const wrappers = names.map(name => [
      name,
      async (...parameters: unknown[]) => {
        checkFault();
        return (target[name] as (...parameters: unknown[]) => unknown)(
          ...parameters,
        );
      },
    ]);
    return { ...target, ...(Object.fromEntries(wrappers) as Partial<Target>) };
  }

  function wrapStorage(
    storage: Services['draftStorage'],
  ): Services['draftStorage'] {
    return {
      ...storage,
      setString(key, value) {
        checkFault();
        storage.setString(key, value);
      },
      removeKeys(keys) {
        for (const key of keys) {
          checkFault();
          storage.removeKeys([key]);
        }
      },
    };
  }

  const injector: FaultInjector = {
    nextFault: null,
    failureTimesMs: [],
    killedAtMs: null,
    services: {
      ...services,
      draftStorage: wrapStorage(services.draftStorage),
      settingsStorage: wrapStorage(services.settingsStorage),
      fileSystem: wrapAsyncMethods(services.fileSystem, [
        'copyFile',
        'createDirectory',
        'getFileSize',
        'listDirectory',
        'moveFile',
        'removePath',
      ]),
      sqlite: {
        async openConnection() {
          checkFault();
          return wrapAsyncMethods(await services.sqlite.openConnection(), [
            'executeScript',
            'queryRows',
            'runStatement',
          ]);
        },
      },
    },
  };
  return injector;
}
