import {useRef} from 'react';
import {column} from '../../../theme';

/** Returns a function that tells whether rows wrap differently at `listWidth` than at the first width it was given. */
export function useReflowCheck(): (listWidth: number) => boolean {
  const initialRowWidth = useRef<number>(undefined);
  return listWidth => {
    const rowWidth = Math.min(listWidth, column.maxWidth);
    initialRowWidth.current ??= rowWidth;
    return Math.abs(rowWidth - initialRowWidth.current) > 1;
  };
}
