import { i18n } from '../i18n';
import { MAX_FOLDER_NAME_LENGTH } from './types';

export interface MutationError {
  code?: string;
}

/** Appends the remedy for `error` to `summary`. */
export function getFailureMessage(
  summary: string,
  { code }: MutationError,
): string {
  const cause = code === 'diskFull' ? 'diskFull' : 'other';
  return i18n.t(`library.failure.${cause}`, { summary });
}

export function getFolderNameMessage(error: MutationError): string {
  switch (error.code) {
    case 'empty':
    case 'tooLong':
    case 'reserved':
    case 'duplicate':
      return i18n.t(`library.folders.nameErrors.${error.code}`, {
        maxLength: MAX_FOLDER_NAME_LENGTH,
      });
    default:
      return getFailureMessage(i18n.t('library.folders.saveFailed'), error);
  }
}
