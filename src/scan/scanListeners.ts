import type { StartListening } from '../store/types';

export function addScanListeners(startListening: StartListening): void {
  void startListening;
}
