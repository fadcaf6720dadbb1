import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {useTheme} from '../../../contexts/ThemeContext';
import {usePageContext} from './PageContext';

const STARS_PER_ROW = 14;
/** Points between the two rules of a border. */
const RULE_GAP = 4;

/** Returns a grid, centred on the origin, of eight-pointed stars whose tips touch. */
function buildStarFieldPath(tileSize: number, rowCount: number): string {
  const outerRadius = tileSize / 2;
  const innerRadius = outerRadius * 0.765;
  const vertices = Array.from({length: 16}, (_, index) => {
    const radius = index % 2 === 0 ? outerRadius : innerRadius;
    const angle = (index * Math.PI) / 8;
    return {x: radius * Math.cos(angle), y: radius * Math.sin(angle)};
  });
  const edges = vertices
    .slice(1)
    .map(
      ({x, y}, index) =>
        `l${(x - vertices[index].x).toFixed(2)} ${(y - vertices[index].y).toFixed(2)}`,
    )
    .join('');
  let path = '';
  for (let row = 0; row < rowCount; row += 1) {
    for (let column = 0; column < STARS_PER_ROW; column += 1) {
      const rightTipX = (column + 1 - STARS_PER_ROW / 2) * tileSize;
      const centreY = (row + 0.5 - rowCount / 2) * tileSize;
      path += `M${rightTipX.toFixed(2)} ${centreY.toFixed(2)}${edges}z`;
    }
  }
  return path;
}

/** Returns the outline, centred on the origin, of a panel with an ogee arch of `archHeight` above and below. */
function buildPanelPath(
  halfWidth: number,
  halfHeight: number,
  archHeight: number,
): string {
  const buildArch = (sign: number): string => {
    const point = (x: number, y: number): string =>
      `${sign * x * halfWidth} ${sign * (halfHeight + y * archHeight)}`;
    return (
      `${point(1, 0)}C${point(1, 0.2)} ${point(0.9, 0.3)} ${point(0.74, 0.3)}` +
      `C${point(0.7, 0.78)} ${point(0.2, 0.62)} ${point(0, 1)}` +
      `C${point(-0.2, 0.62)} ${point(-0.7, 0.78)} ${point(-0.74, 0.3)}` +
      `C${point(-0.9, 0.3)} ${point(-1, 0.2)} ${point(-1, 0)}`
    );
  };
  return `M${buildArch(1)}L${buildArch(-1)}Z`;
}

/** The illumination of pages 1 and 2: an arched panel around `lineCount` lines, in a field of stars. */
export function OpeningFrame({lineCount}: {lineCount: number}): ReactElement {
  const {colors} = useTheme();
  const {width, bodyHeight, textWidth, lineHeight} = usePageContext().metrics;
  const halfWidth = textWidth / 2 + RULE_GAP;
  const tileSize = (2 * halfWidth) / STARS_PER_ROW;
  const rowCount = Math.floor((bodyHeight - 2 * RULE_GAP) / tileSize);
  const halfHeight = (rowCount * tileSize) / 2;
  const panelHalfHeight = (lineCount * lineHeight) / 2;
  const archHeight = 2.6 * lineHeight;
  return (
    <Svg aria-hidden width={width} height={bodyHeight} style={styles.frame}>
      <G
        transform={`translate(${width / 2} ${bodyHeight / 2})`}
        stroke={colors.ornament}
      >
        <Rect
          x={-halfWidth}
          y={-halfHeight}
          width={2 * halfWidth}
          height={2 * halfHeight}
          fill={colors.softBorder}
          fillOpacity={0.5}
        />
        <Path
          d={buildStarFieldPath(tileSize, rowCount)}
          fill={colors.ornamentFill}
          strokeWidth={0.6}
        />
        <Path
          d={buildPanelPath(halfWidth, panelHalfHeight, archHeight)}
          fill={colors.ornamentFill}
        />
        <Path
          d={buildPanelPath(
            halfWidth - RULE_GAP,
            panelHalfHeight - RULE_GAP,
            archHeight,
          )}
          fill={colors.page}
        />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({frame: {position: 'absolute', top: 0}});
