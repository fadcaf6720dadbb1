import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';

const STAR_PATH = 'M10 0Q11 9 20 10Q11 11 10 20Q9 11 0 10Q9 9 10 0Z';

/** `x` and `y` are percentages of the parent view; `size` is in points. */
const STARS = [
  {x: 12, y: 12, size: 22},
  {x: 31, y: 5, size: 9},
  {x: 44, y: 15, size: 12},
  {x: 63, y: 7, size: 16},
  {x: 84, y: 17, size: 26},
  {x: 91, y: 5, size: 8},
  {x: 24, y: 27, size: 8},
  {x: 71, y: 25, size: 8},
  {x: 4, y: 39, size: 13},
  {x: 93, y: 44, size: 10},
  {x: 6, y: 67, size: 8},
  {x: 88, y: 77, size: 18},
  {x: 12, y: 88, size: 15},
  {x: 77, y: 94, size: 8},
];

/** Fills its parent with stars. */
export function NightSky(): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {STARS.map(({x, y, size}) => (
        <View
          key={`${x},${y}`}
          style={[styles.star, {left: `${x}%`, top: `${y}%`}]}
        >
          <Svg width={size} height={size} viewBox="0 0 20 20">
            <Path d={STAR_PATH} fill={colors.lime} />
          </Svg>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({star: {position: 'absolute'}});
