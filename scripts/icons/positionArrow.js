import { Resvg } from '@resvg/resvg-js';
import {
  ARROW_OUTLINE_WIDTH,
  ARROW_PATH,
} from '../../src/components/map/arrowShape';
import { mapColors, mapSizes } from '../../src/constants/mapTheme';

const FILE_SUFFIXES = { 1: '', 2: '@2x', 3: '@3x' };
const SIZE = mapSizes.arrow;
const ARROW_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">
  <circle cx="50%" cy="50%" r="50%" fill="${mapColors.arrowHalo}"/>
  <path d="${ARROW_PATH}" fill="${mapColors.arrow}" stroke="${mapColors.ground}"
    stroke-width="${ARROW_OUTLINE_WIDTH}" stroke-linejoin="round"/>
</svg>`;

/** Renders the map's arrow for Google's marker on Android: [{filePath, png}]. */
export function renderPositionArrows() {
  return Object.entries(FILE_SUFFIXES).map(([scale, suffix]) => ({
    filePath: `src/assets/images/position-arrow${suffix}.png`,
    png: new Resvg(ARROW_SVG, {
      fitTo: { mode: 'zoom', value: Number(scale) },
      font: { loadSystemFonts: false },
    })
      .render()
      .asPng(),
  }));
}
