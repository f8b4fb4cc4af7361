import { Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';
import { createStyleHook } from '../../theme';
import type { TextRange } from '../../utils/searchText';

export interface HighlightRange extends TextRange {
  /** The current match of find-in-note. */
  isActive?: boolean;
}

export interface HighlightsProps {
  text: string;
  /** Sorted and disjoint. */
  ranges: HighlightRange[];
}

/** The content of a text element, from which it inherits its font. */
export function Highlights({ text, ranges }: HighlightsProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      {ranges.map(({ start, end, isActive }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text
            testID={isActive ? 'active-match' : 'match'}
            style={isActive ? styles.activeMatch : styles.match}
          >
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}

const useStyles = createStyleHook(palette => ({
  match: {
    color: palette.onTertiaryContainer,
    backgroundColor: palette.tertiaryContainer,
  },
  activeMatch: {
    color: palette.tertiaryContainer,
    backgroundColor: palette.onTertiaryContainer,
  },
}));
