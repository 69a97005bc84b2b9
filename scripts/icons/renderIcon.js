import fs from 'node:fs';
import { Resvg } from '@resvg/resvg-js';
import { encodeOpaquePng } from './opaquePng';

const SOURCE_SVG = fs.readFileSync('src/assets/icon/icon.svg', 'utf8');
const SOURCE_SIZE = 1024;

function roundBackground(radiusFraction) {
  return SOURCE_SVG.replace(
    'id="background"',
    `rx="${radiusFraction * SOURCE_SIZE}"`,
  );
}

/** Removes the background and scales the canvas about its centre. */
function isolateForeground(canvasScale) {
  const size = SOURCE_SIZE * canvasScale;
  const origin = (SOURCE_SIZE - size) / 2;
  return SOURCE_SVG.replace(/<rect id="background"[^>]*>/, '').replace(
    /viewBox="[^"]*"/,
    `viewBox="${origin} ${origin} ${size} ${size}"`,
  );
}

const SVG_BY_VARIANT = {
  square: SOURCE_SVG,
  rounded: roundBackground(0.225),
  circle: roundBackground(0.5),
  // A launcher shows the central 72 dp of 108; the extra margin fits a circle.
  adaptive: isolateForeground((108 / 72) * 1.1),
  notification: isolateForeground(0.76),
};

/** Returns the icon's `variant` as a square PNG of `sizePx`. */
export function renderIcon(variant, sizePx) {
  const image = new Resvg(SVG_BY_VARIANT[variant], {
    fitTo: { mode: 'width', value: sizePx },
    font: { loadSystemFonts: false },
  }).render();
  return variant === 'square' ? encodeOpaquePng(image) : image.asPng();
}
