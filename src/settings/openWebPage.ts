import { i18n } from '../i18n';
import { snackbarShown } from '../store/snackbarSlice';
import type { AppThunk } from '../store/types';

export function openWebPage(url: string): AppThunk {
  return (dispatch, _getState, { device }) => {
    device.openUrl(url).catch(() => {
      dispatch(
        snackbarShown({ message: i18n.t('settings.linkFailed', { url }) }),
      );
    });
  };
}
