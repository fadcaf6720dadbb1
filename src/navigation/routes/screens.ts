import type {ComponentType} from 'react';
import type {ScreenProps, StackRoutes, TabRoutes} from '../../types/routes';

/** Each screen is behind a function, so that its module is evaluated only when it first opens. */
export type Screens = {
  [Name in keyof StackRoutes]?: () => ComponentType<ScreenProps<Name>>;
} & {[Name in keyof TabRoutes]?: () => ComponentType};
