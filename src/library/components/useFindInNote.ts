import { useMemo, useState } from 'react';
import { findNoteMatches, type NoteMatch } from '../noteMatches';
import type { Note } from '../types';
import { useDebouncedSearchText } from './useDebouncedSearchText';

export interface FindInNote {
  isOpen: boolean;
  searchText: string;
  matches: NoteMatch[];
  activeMatch: NoteMatch | undefined;
  /** The sum of the steps in this search. It changes even if there is only one match. */
  stepCount: number;
  open: () => void;
  close: () => void;
  changeInputText: (inputText: string) => void;
  /** Wraps around at either end. */
  moveActiveMatch: (step: 1 | -1) => void;
}

/** With `initialSearchText`, starts at the first match in the body, which the search result showed. */
export function useFindInNote(
  { title, body }: Note,
  initialSearchText = '',
): FindInNote {
  const [isOpen, setIsOpen] = useState(initialSearchText !== '');
  const [searchText, changeInputText] =
    useDebouncedSearchText(initialSearchText);
  const matches = useMemo(
    () => findNoteMatches({ title, body }, searchText),
    [title, body, searchText],
  );

  const [position, setPosition] = useState({ matches, stepCount: 0 });
  const stepCount = position.matches === matches ? position.stepCount : 0;
  const firstBodyIndex = matches.findIndex(match => match.field === 'body');
  const startIndex = Math.max(0, firstBodyIndex);

  return {
    isOpen,
    searchText,
    matches,
    activeMatch: matches.at((startIndex + stepCount) % matches.length),
    stepCount,
    open: () => setIsOpen(true),
    close() {
      setIsOpen(false);
      changeInputText('');
    },
    changeInputText,
    moveActiveMatch: step =>
      setPosition({ matches, stepCount: stepCount + step }),
  };
}
