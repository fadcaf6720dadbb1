/** The fanous, drawn once for the welcome screen, the app icon and the launch screen. */
export const LANTERN_SIZE = {width: 120, height: 200};

const RING =
  'M60 1a11 11 0 0 1 0 22a11 11 0 0 1 0-22Zm0 4.5a6.5 6.5 0 0 0 0 13a6.5 6.5 0 0 0 0-13Z';
const KNOB = 'M60 20.5a4.2 4.2 0 0 1 0 8.4a4.2 4.2 0 0 1 0-8.4Z';
const DOME = 'M60 20c4 13 25 15 25 31q0 5-3 8H38q-3-3-3-8c0-16 21-18 25-31Z';
const PIERCINGS =
  'M60 38l-4.5 8 4.5 8 4.5-8ZM46.5 44l-3 5 3 5 3-5ZM73.5 44l-3 5 3 5 3-5Z';
const COLLAR = 'M36 58h48a3 3 0 0 1 0 6H36a3 3 0 0 1 0-6Z';
const SHOULDER = 'M38 63h44q6 11 22 16H16q16-5 22-16Z';
const EAVES = 'M13 78h94a3.5 3.5 0 0 1 0 7H13a3.5 3.5 0 0 1 0-7Z';
const BODY = 'M15 84h90L90 169H30Z';
const FRONT_PANE =
  'M60 90c-5 9-19 11-17.5 27L46.5 163h27L77.5 117C79 101 65 99 60 90Z';
const SIDE_PANES =
  'M27.5 92c-1 8-4 12-2 23L34 163h7.5L37.3 115C36.3 104 31 100 27.5 92Z' +
  'M92.5 92C89 100 83.7 104 82.7 115L78.5 163H86L94.5 115c2-11-1-15-2-23Z';
const WAIST = 'M28 168h64a3.5 3.5 0 0 1 0 7H28a3.5 3.5 0 0 1 0-7Z';
const FOOT = 'M37 174h46q2 12 14 19H23q12-7 14-19Z';
const FOOT_PIERCINGS =
  'M60 178l-3.5 5.5 3.5 5.5 3.5-5.5ZM45.5 180l-2.7 4.2 2.7 4.2 2.7-4.2ZM74.5 180l-2.7 4.2 2.7 4.2 2.7-4.2Z';
const PLINTH = 'M21 192h78a3.5 3.5 0 0 1 0 7H21a3.5 3.5 0 0 1 0-7Z';
const FLAME =
  'M61 117c1 11 8.5 17 8.5 27.5a9.5 10.5 0 0 1-19 0C50.5 134 58 129 61 117Z';
const FLAME_HEART =
  'M60 136c1.5 4.5 4.3 7 4.3 11a4.3 4.6 0 0 1-8.6 0c0-4 2.8-6.5 4.3-11Z';

const TRIM = RING + KNOB + COLLAR + EAVES + WAIST + PLINTH;

/** The lit lantern, back to front. Its brass needs a dark ground. */
export const LANTERN_LAYERS = [
  {d: DOME + SHOULDER + BODY + FOOT, fill: '#DB9E27'},
  {d: SIDE_PANES + PIERCINGS + FOOT_PIERCINGS, fill: '#FFE9A6'},
  {d: FRONT_PANE, fill: '#FFF9E0'},
  {d: FLAME, fill: '#F58A1F'},
  {d: FLAME_HEART, fill: '#FFE9A6'},
  {d: TRIM, fill: '#F7C948'},
];

/** The lantern in one colour. Openings are wound against the metal, so either fill rule cuts them out. */
export const LANTERN_SILHOUETTE = [
  DOME + PIERCINGS,
  SHOULDER,
  BODY + FRONT_PANE + SIDE_PANES,
  FOOT + FOOT_PIERCINGS,
  TRIM,
  FLAME,
];
