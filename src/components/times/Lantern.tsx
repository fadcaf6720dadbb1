import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {LANTERN_LAYERS, LANTERN_SIZE} from '../../assets/lantern';

export function Lantern({height}: {height: number}): ReactElement {
  return (
    <View aria-hidden>
      <Svg
        width={(height * LANTERN_SIZE.width) / LANTERN_SIZE.height}
        height={height}
        viewBox={`0 0 ${LANTERN_SIZE.width} ${LANTERN_SIZE.height}`}
      >
        {LANTERN_LAYERS.map(layer => (
          <Path key={layer.d} {...layer} />
        ))}
      </Svg>
    </View>
  );
}
