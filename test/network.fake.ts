import type { Network } from '../src/services/network/types';

export interface FakeNetwork extends Network {
  isOnline: boolean;
}

export function createFakeNetwork({ isOnline = true } = {}): FakeNetwork {
  const network: FakeNetwork = {
    isOnline,
    isConnected: async () => network.isOnline,
    isInternetReachable: async () => network.isOnline,
  };
  return network;
}
