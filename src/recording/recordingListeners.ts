import type { StartListening } from '../store/types';

export function addRecordingListeners(startListening: StartListening): void {
  void startListening;
}
