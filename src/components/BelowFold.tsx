import type {ReactNode} from 'react';
import {useIsFirstFrame} from '../hooks/useIsFirstFrame';

/** Mounts `children` after the first frame. For content that starts off screen. */
export function BelowFold({children}: {children: ReactNode}): ReactNode {
  return useIsFirstFrame() ? null : children;
}
