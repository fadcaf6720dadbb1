/** Renders the app icons, the notification icon and the launch logo from src/assets/lantern.ts. */
import {mkdirSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {Resvg, type RenderedImage} from '@resvg/resvg-js';
import {
  buildSvg,
  CIRCLE_BACKGROUND,
  drawGlow,
  drawLantern,
  drawSilhouette,
  SQUARE_BACKGROUND,
} from './artwork';
import {encodeOpaquePng} from './opaquePng';

const ANDROID_RESOURCE_DIRECTORY = 'android/app/src/main/res';
const IOS_ASSET_DIRECTORY = 'ios/Fanous/Images.xcassets';
const ANDROID_DENSITY_SCALES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const IOS_SCALES = [1, 2, 3];
const IOS_ICON_SIZE_PX = 1024;
const LAUNCH_LOGO_SIZE_DP = 160;
/** Keeps the lantern inside the 66 dp safe zone of a 108 dp adaptive icon. */
const ADAPTIVE_HEIGHT_RATIO = 0.48;

const ROUND_LOGO_SVG = buildSvg(
  CIRCLE_BACKGROUND,
  drawGlow(0.48),
  drawLantern(0.69),
);

const ANDROID_IMAGES = [
  {type: 'mipmap', name: 'ic_launcher', sizeDp: 48, svg: ROUND_LOGO_SVG},
  {
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    sizeDp: 108,
    svg: buildSvg(drawGlow(0.36), drawLantern(ADAPTIVE_HEIGHT_RATIO)),
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_monochrome',
    sizeDp: 108,
    svg: buildSvg(drawSilhouette(ADAPTIVE_HEIGHT_RATIO)),
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    sizeDp: 24,
    svg: buildSvg(drawSilhouette(0.92)),
  },
  {
    type: 'drawable',
    name: 'launch_logo',
    sizeDp: LAUNCH_LOGO_SIZE_DP,
    svg: ROUND_LOGO_SVG,
  },
];

function renderSvg(svg: string, sizePx: number): RenderedImage {
  return new Resvg(svg, {
    fitTo: {mode: 'width', value: sizePx},
    font: {loadSystemFonts: false},
  }).render();
}

function writeImage(path: string, png: Buffer): void {
  mkdirSync(dirname(path), {recursive: true});
  writeFileSync(path, png);
}

function writeAndroidImages(): void {
  for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
    for (const {type, name, sizeDp, svg} of ANDROID_IMAGES) {
      writeImage(
        `${ANDROID_RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`,
        renderSvg(svg, sizeDp * scale).asPng(),
      );
    }
  }
}

/** Xcode derives the smaller icon sizes. iOS draws the background of the dark and tinted variants. */
function writeIosIcons(): void {
  const basePath = `${IOS_ASSET_DIRECTORY}/AppIcon.appiconset/AppIcon`;
  const heightRatio = 0.76;
  const defaultSvg = buildSvg(
    SQUARE_BACKGROUND,
    drawGlow(0.6),
    drawLantern(heightRatio),
  );
  const darkSvg = buildSvg(drawLantern(heightRatio));
  const tintedSvg = buildSvg(drawSilhouette(heightRatio));
  writeImage(
    `${basePath}.png`,
    encodeOpaquePng(renderSvg(defaultSvg, IOS_ICON_SIZE_PX)),
  );
  writeImage(
    `${basePath}-dark.png`,
    renderSvg(darkSvg, IOS_ICON_SIZE_PX).asPng(),
  );
  writeImage(
    `${basePath}-tinted.png`,
    renderSvg(tintedSvg, IOS_ICON_SIZE_PX).asPng(),
  );
}

function writeIosLaunchLogos(): void {
  for (const scale of IOS_SCALES) {
    writeImage(
      `${IOS_ASSET_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
      renderSvg(ROUND_LOGO_SVG, LAUNCH_LOGO_SIZE_DP * scale).asPng(),
    );
  }
}

writeAndroidImages();
writeIosIcons();
writeIosLaunchLogos();
