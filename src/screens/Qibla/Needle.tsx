import {memo, type ReactElement} from 'react';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import {DIAL_VIEW_BOX} from './DialFace';

/** The fill colours are independent of the theme. */
const KAABA_ICON_PATHS = [
  {d: 'M0-13 12-8.5V8L0 13.5-12 8V-8.5Z', fill: '#1C2321'},
  {d: 'M0-13 12-8.5 0-4-12-8.5Z', fill: '#56605C'},
  {
    d: 'M-12-5 0-.5 12-5v3L0 2.5-12-2ZM4.5 5 8.5 3.4v5L4.5 10.2Z',
    fill: '#F7C948',
  },
];

/** Drawn at 0°; the parent view applies the rotation. */
export const Needle = memo(function NeedleSvg(): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
      <Path d="M-9 0 0 40 9 0Z" fill={colors.outline} />
      <Path d="M0-66-11 0H11Z" fill={colors.artwork} />
      <Path d="M0-66V0H11Z" fill={colors.primary} />
      <Circle
        r={10}
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={5}
      />
      <G transform="translate(0 -85)">
        <Circle
          r={21}
          fill={colors.onDeep}
          stroke={colors.artwork}
          strokeWidth={3}
        />
        {KAABA_ICON_PATHS.map(path => (
          <Path key={path.d} {...path} />
        ))}
      </G>
    </Svg>
  );
});
