export const space = {xs: 4, s: 8, m: 16, l: 24, xl: 32, xxl: 40};
export const radius = {s: 8, m: 12, l: 16, card: 20, xl: 24, pill: 999};

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 48;

/** Keeps content in a readable, centred column on tablets. */
export const column = {
  width: '100%',
  maxWidth: 680,
  alignSelf: 'center',
} as const;

export const shadow = {
  card: '0 2px 10px rgba(16, 48, 20, 0.08)',
  tabBar: '0 -2px 8px rgba(16, 48, 20, 0.10)',
};
