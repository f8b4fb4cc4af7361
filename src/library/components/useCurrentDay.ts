import { useAppSelector } from '../../store/hooks';
import { selectIsInForeground } from '../../store/lifecycleSlice';

/**
 * Returns a key for the local date, and renders the caller again when the app
 * returns to the foreground, so that "Today" does not outlast its day.
 */
export function useCurrentDay(): string {
  useAppSelector(selectIsInForeground);
  return new Date().toDateString();
}
