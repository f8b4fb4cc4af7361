import { useEffect, useRef, useState } from 'react';
import { collapseWhitespace } from '../../utils/text';

const SEARCH_DEBOUNCE_MS = 200;

/**
 * Returns the search text and the input's change handler. The text follows the
 * input after a pause in typing, or at once when the input is cleared.
 */
export function useDebouncedSearchText(
  initialText = '',
): [string, (inputText: string) => void] {
  const [searchText, setSearchText] = useState(initialText);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function changeInputText(inputText: string): void {
    clearTimeout(timerRef.current);
    const text = collapseWhitespace(inputText);
    if (text === '') {
      setSearchText('');
    } else {
      timerRef.current = setTimeout(
        () => setSearchText(text),
        SEARCH_DEBOUNCE_MS,
      );
    }
  }

  return [searchText, changeInputText];
}
