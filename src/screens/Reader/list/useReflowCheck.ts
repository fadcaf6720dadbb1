import {useCallback, useRef} from 'react';
import {column} from '../../../theme';

/** Returns a function that tells whether rows wrap differently at `width` than at the first width it was given. */
export function useReflowCheck(): (width: number) => boolean {
  const initialRowWidth = useRef<number>(undefined);
  return useCallback(width => {
    const rowWidth = Math.min(width, column.maxWidth);
    initialRowWidth.current ??= rowWidth;
    return Math.abs(rowWidth - initialRowWidth.current) > 1;
  }, []);
}
