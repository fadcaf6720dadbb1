import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import {column, space} from '../../theme';

const LIGHT_PALETTE = {
  sky: '#27762D',
  farHill: '#3A9637',
  nearHill: '#62B850',
  trees: '#135719',
  wall: '#F6FFEF',
  shadedWall: '#C5E9B5',
  dome: '#A3E635',
  openings: '#27762D',
  crescent: '#FFE9A6',
};

const DARK_PALETTE: typeof LIGHT_PALETTE = {
  sky: '#0F2E16',
  farHill: '#16421D',
  nearHill: '#215B27',
  trees: '#0A2010',
  wall: '#6FA572',
  shadedWall: '#487D4E',
  dome: '#4DB748',
  openings: '#FFE9A6',
  crescent: '#FFE9A6',
};

export function getHeaderPalette(isDark: boolean): typeof LIGHT_PALETTE {
  return isDark ? DARK_PALETTE : LIGHT_PALETTE;
}

const HILLS_HEIGHT = 72;
const FAR_HILL = 'M0 24C50 6 100 10 160 22S300 0 400 6V72H0Z';
const NEAR_HILL = 'M0 30C60 42 130 42 200 33S340 22 400 34V72H0Z';

const MOSQUE_SIZE = {width: 180, height: 140};
const TREES =
  'M10 92c7 12 9 30 6 48H4c-3-18-1-36 6-48ZM171 102c6 10 7 24 5 38h-10c-2-14-1-28 5-38Z';
const WINGS = 'M32 100h116v40H32ZM67 74h46v10H67Z';
const MINARETS = 'M25 42h8l2 98H23ZM147 42h8l2 98h-12Z';
const BALCONIES =
  'M20 56h18l-3 6H23ZM19 88h20l-3 6H22ZM142 56h18l-3 6h-12ZM141 88h20l-3 6h-14Z';
const PORTAL = 'M62 82h56v4h-2v54H64V86h-2Z';
const MAIN_DOME =
  'M90 27c4 12 28 15 28 34q0 8-5 14H67q-5-6-5-14c0-19 24-22 28-34Z';
const SMALL_DOMES =
  'M50 81c2 6 11 7 11 14q0 3-2 5H41q-2-2-2-5c0-7 9-8 11-14Z' +
  'M130 81c2 6 11 7 11 14q0 3-2 5h-18q-2-2-2-5c0-7 9-8 11-14Z' +
  'M29 24c1 7 6 9 6 14q0 3-2 5h-8q-2-2-2-5c0-5 5-7 6-14Z' +
  'M151 24c1 7 6 9 6 14q0 3-2 5h-8q-2-2-2-5c0-5 5-7 6-14Z';
const OPENINGS =
  'M90 93c3 5 12 7 12 17v30H78v-30c0-10 9-12 12-17Z' +
  'M43 107q4 3 4 7v10h-8v-10q0-4 4-7ZM56 107q4 3 4 7v10h-8v-10q0-4 4-7Z' +
  'M124 107q4 3 4 7v10h-8v-10q0-4 4-7ZM137 107q4 3 4 7v10h-8v-10q0-4 4-7Z';
const CRESCENT =
  'M89 8a7 7 0 1 0 8 8.5A5.8 5.8 0 0 1 89 8ZM89.2 22h1.6v7h-1.6Z';
const STARS =
  'M54 26l1.2 3.8 3.8 1.2-3.8 1.2-1.2 3.8-1.2-3.8-3.8-1.2 3.8-1.2Z' +
  'M125 30l.8 2.2 2.2.8-2.2.8-.8 2.2-.8-2.2-2.2-.8 2.2-.8Z' +
  'M172 60l.8 2.2 2.2.8-2.2.8-.8 2.2-.8-2.2-2.2-.8 2.2-.8Z';

/** Fills its parent with hills, and a mosque at the right edge of the content column. */
export function HeaderArtwork({
  mosqueWidth,
}: {
  mosqueWidth: number;
}): ReactElement {
  const palette = getHeaderPalette(useTheme().dark);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Hill path={FAR_HILL} color={palette.farHill} />
      <View style={styles.mosque}>
        <Svg
          width={mosqueWidth}
          height={(mosqueWidth * MOSQUE_SIZE.height) / MOSQUE_SIZE.width}
          viewBox={`0 0 ${MOSQUE_SIZE.width} ${MOSQUE_SIZE.height}`}
        >
          <Circle cx={90} cy={88} r={88} fill={palette.dome} opacity={0.07} />
          <Circle cx={90} cy={88} r={66} fill={palette.dome} opacity={0.09} />
          <Path d={TREES} fill={palette.trees} />
          <Path d={WINGS} fill={palette.shadedWall} />
          <Path d={MINARETS + PORTAL} fill={palette.wall} />
          <Path d={BALCONIES} fill={palette.shadedWall} />
          <Path d={CRESCENT + STARS} fill={palette.crescent} />
          <Path d={MAIN_DOME + SMALL_DOMES} fill={palette.dome} />
          <Path d={OPENINGS} fill={palette.openings} />
        </Svg>
      </View>
      <Hill path={NEAR_HILL} color={palette.nearHill} />
    </View>
  );
}

function Hill({path, color}: {path: string; color: string}): ReactElement {
  return (
    <View style={styles.hill}>
      <Svg
        width="100%"
        height={HILLS_HEIGHT}
        viewBox={`0 0 400 ${HILLS_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={path} fill={color} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  hill: {position: 'absolute', left: 0, right: 0, bottom: 0},
  mosque: {
    ...column,
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingRight: space.s,
    paddingBottom: HILLS_HEIGHT / 2,
  },
});
