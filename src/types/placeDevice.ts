import type {Coordinates} from './place';

/** Why the phone gave no position. */
export type NoFix = 'denied' | 'off' | 'timeout';

export type Fix = Coordinates | NoFix;

/** Neither call rejects. */
export interface Locator {
  /** For when the user asks: may prompt for permission, or to switch location on. */
  ask(): Promise<Fix>;
  /** Never prompts, spares the battery, and may be some minutes old. */
  glance(): Promise<Fix>;
}

export interface PlaceDevice {
  location: Locator;
}
