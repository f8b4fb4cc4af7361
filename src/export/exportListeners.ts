import type { StartListening } from '../store/types';

export function addExportListeners(startListening: StartListening): void {
  void startListening;
}
