import {
  LANTERN_LAYERS,
  LANTERN_SILHOUETTE,
  LANTERN_SIZE,
} from '../../src/assets/lantern';
import {lightColors} from '../../src/theme/colors';

/** The side of the square view box, which is centred on (0, 0). */
const CANVAS_SIZE = 100;

export const SQUARE_BACKGROUND = `<rect x="-50" y="-50" width="100" height="100" fill="${lightColors.deep}"/>`;
export const CIRCLE_BACKGROUND = `<circle r="48" fill="${lightColors.deep}"/>`;

function centerLantern(content: string, heightRatio: number): string {
  const {width, height} = LANTERN_SIZE;
  const scale = (CANVAS_SIZE * heightRatio) / height;
  return `<g transform="scale(${scale}) translate(${-width / 2} ${-height / 2})">${content}</g>`;
}

/** `heightRatio` is the lantern's height as a fraction of the canvas. */
export function drawLantern(heightRatio: number): string {
  const paths = LANTERN_LAYERS.map(
    ({d, fill}) => `<path d="${d}" fill="${fill}"/>`,
  );
  return centerLantern(paths.join(''), heightRatio);
}

/** Draws the lantern in white, for icons that the system tints. */
export function drawSilhouette(heightRatio: number): string {
  const paths = LANTERN_SILHOUETTE.map(d => `<path d="${d}" fill="#FFFFFF"/>`);
  return centerLantern(paths.join(''), heightRatio);
}

/** `radiusRatio` is the glow's radius as a fraction of the canvas. */
export function drawGlow(radiusRatio: number): string {
  return `
    <radialGradient id="glow">
      <stop offset="0.2" stop-color="${lightColors.artwork}"/>
      <stop offset="1" stop-color="${lightColors.artwork}" stop-opacity="0"/>
    </radialGradient>
    <circle r="${CANVAS_SIZE * radiusRatio}" fill="url(#glow)"/>`;
}

/** Stacks `layers` from back to front. */
export function buildSvg(...layers: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100">${layers.join('')}</svg>`;
}
