import type { StartListening } from '../store/types';

export function addBackupListeners(startListening: StartListening): void {
  void startListening;
}
