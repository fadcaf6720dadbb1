/** The conditions that the stand-ins act out. The preview reads them from its URL. */
export interface Switches {
  /** The GPS fix, as `LAT,LNG`. */
  place?: string;
  location?: string;
  notifications?: string;
  exact?: string;
  compass?: string;
  heading?: string;
  fontScale?: string;
  mosques?: string;
}

/** The values of each switch that has a fixed set; unset means that all is well. */
export const SWITCH_VALUES = {
  location: ['denied', 'off', 'timeout', 'slow'],
  notifications: [
    'denied',
    'undetermined',
    'channel-blocked',
    'no-alarm-stream',
  ],
  exact: ['denied'],
  compass: ['none', 'low'],
  mosques: ['offline', 'refused', 'empty'],
  fontScale: ['1.3', '2'],
} satisfies Partial<Record<keyof Switches, string[]>>;
