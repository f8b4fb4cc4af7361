import { getNetworkStateAsync } from 'expo-network';
import type { Network } from './types';

export function createNetworkAdapter(): Network {
  return {
    isConnected: async () =>
      (await getNetworkStateAsync()).isConnected === true,
    isInternetReachable: async () =>
      (await getNetworkStateAsync()).isInternetReachable === true,
  };
}
