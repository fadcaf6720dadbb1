import type {ReactElement} from 'react';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {LANTERN_LAYERS, LANTERN_SIZE} from '../../assets/lantern';
import {useTheme} from '../../contexts/ThemeContext';

/** The lantern on a green disc with a halo. `size` is the outer diameter in points. */
export function LanternEmblem({size}: {size: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-170 -170 340 340">
      <Circle r={170} fill={colors.artwork} opacity={0.12} />
      <Circle r={152} fill={colors.artwork} opacity={0.24} />
      <Circle
        r={134}
        fill={colors.deep}
        stroke={colors.artwork}
        strokeWidth={2}
      />
      <G
        transform={`translate(${-LANTERN_SIZE.width / 2} ${-LANTERN_SIZE.height / 2})`}
      >
        {LANTERN_LAYERS.map(({d, fill}) => (
          <Path key={d} d={d} fill={fill} />
        ))}
      </G>
    </Svg>
  );
}
