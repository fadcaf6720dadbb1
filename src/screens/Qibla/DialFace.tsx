import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Svg, {G, Path, Text} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import {toRadians} from '../../domain/geo';
import {fonts} from '../../theme';

/** The face and the needle share this view box, centred on (0, 0). */
export const DIAL_VIEW_BOX = '-150 -150 300 300';

const TICK_OUTER_RADIUS = 142;
/** Inner to outer radius of an eight-pointed star made of two squares. */
const STAR_RADIUS_RATIO = 0.765;

function listAngles(stepDegrees: number): number[] {
  return Array.from(
    {length: 360 / stepDegrees},
    (_, index) => index * stepDegrees,
  );
}

function formatPolarPoint(degrees: number, radius: number): string {
  const x = radius * Math.sin(toRadians(degrees));
  const y = -radius * Math.cos(toRadians(degrees));
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function buildTicksPath(stepDegrees: number, innerRadius: number): string {
  return listAngles(stepDegrees)
    .map(degrees => {
      const start = formatPolarPoint(degrees, innerRadius);
      const end = formatPolarPoint(degrees, TICK_OUTER_RADIUS);
      return `M${start}L${end}`;
    })
    .join('');
}

function buildStarPath(outerRadius: number): string {
  const innerRadius = outerRadius * STAR_RADIUS_RATIO;
  const points = listAngles(22.5).map((degrees, index) =>
    formatPolarPoint(degrees, index % 2 === 0 ? outerRadius : innerRadius),
  );
  return `M${points.join('L')}Z`;
}

const MINOR_TICKS_PATH = buildTicksPath(5, 136);
const MAJOR_TICKS_PATH = buildTicksPath(30, 130);
const STARS_PATH = buildStarPath(76) + buildStarPath(52);
const CARDINAL_POINTS = ['n', 'e', 's', 'w'] as const;
const NUMBERED_ANGLES = listAngles(30).filter(degrees => degrees % 90 !== 0);

export const DialFace = memo(function DialFaceSvg(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX}>
      <Path d={STARS_PATH} fill={colors.soft} stroke={colors.softBorder} />
      <Path
        d={MINOR_TICKS_PATH}
        stroke={colors.outline}
        strokeLinecap="round"
      />
      <Path
        d={MAJOR_TICKS_PATH}
        stroke={colors.heading}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {CARDINAL_POINTS.map((point, index) => (
        <G key={point} transform={`rotate(${index * 90})`}>
          <Text
            y={-110}
            textAnchor="middle"
            fontFamily={fonts.bold}
            fontSize={19}
            fill={point === 'n' ? colors.danger : colors.heading}
          >
            {t(`qibla.cardinalPoints.${point}`)}
          </Text>
        </G>
      ))}
      {NUMBERED_ANGLES.map(degrees => (
        <G key={degrees} transform={`rotate(${degrees})`}>
          <Text
            y={-115}
            textAnchor="middle"
            fontFamily={fonts.regular}
            fontSize={11}
            fill={colors.muted}
          >
            {String(degrees)}
          </Text>
        </G>
      ))}
    </Svg>
  );
});
