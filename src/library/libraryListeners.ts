import type { StartListening } from '../store/types';

export function addLibraryListeners(startListening: StartListening): void {
  void startListening;
}
