import { appLaunched } from '../store/lifecycleSlice';
import type { StartListening } from '../store/types';
import { removeExportFiles } from './exportFiles';

export function addExportListeners(startListening: StartListening): void {
  // Android's share sheet can resolve before the other app has read the file,
  // so exports are kept until the next launch.
  startListening({
    actionCreator: appLaunched,
    async effect(_action, { extra }) {
      try {
        await removeExportFiles(extra.fileSystem);
      } catch {
        // The next launch tries again.
      }
    },
  });
}
