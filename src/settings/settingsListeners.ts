import type { StartListening } from '../store/types';

export function addSettingsListeners(startListening: StartListening): void {
  void startListening;
}
