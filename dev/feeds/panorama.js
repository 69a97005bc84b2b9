import { toUint8Array } from 'js-base64';

const WIDTH_PX = 2250;
const HEIGHT_PX = 450;
const JPEG_QUALITY = 0.7;
const HILL_LAYERS = [
  { baseY: 175, amplitude: 34, color: '#6f8794' },
  { baseY: 215, amplitude: 28, color: '#456457', treeHeight: 12 },
  { baseY: 262, amplitude: 18, color: '#27432f', treeHeight: 28 },
  { baseY: 292, amplitude: 10, color: '#4d7140' },
];
const CAR_COLORS = ['#e5e7eb', '#dc2626', '#facc15', '#2563eb', '#f97316'];

// The start-of-image and end-of-image markers, with no pixels between them.
const EMPTY_JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

function getWaveOffset(x, phase) {
  return 0.7 * Math.sin(x / 210 + phase) + 0.3 * Math.sin(x / 83 + phase * 3);
}

function drawSky(context, seed) {
  const gradient = context.createLinearGradient(0, 0, 0, HEIGHT_PX / 2);
  gradient.addColorStop(0, '#4a6d96');
  gradient.addColorStop(1, '#b9c8d3');
  context.fillStyle = gradient;
  context.fillRect(0, 0, WIDTH_PX, HEIGHT_PX);
  context.fillStyle = 'rgba(255, 255, 255, 0.16)';
  for (let x = 0; x < WIDTH_PX; x += 130) {
    context.beginPath();
    context.ellipse(
      x,
      75 + 45 * Math.sin(x + seed),
      110,
      12,
      0,
      0,
      2 * Math.PI,
    );
    context.fill();
  }
}

function drawHill(context, { baseY, amplitude, color, treeHeight = 0 }, phase) {
  context.fillStyle = color;
  context.beginPath();
  context.moveTo(0, HEIGHT_PX);
  for (let x = 0; x <= WIDTH_PX; x += 10) {
    const y = baseY + amplitude * getWaveOffset(x, phase);
    context.lineTo(x, y);
    context.lineTo(x + 5, y - treeHeight * (0.7 + 0.3 * Math.sin(x * x)));
  }
  context.lineTo(WIDTH_PX, HEIGHT_PX);
  context.fill();
}

function drawRoad(context, seed) {
  const getRoadY = x => 345 + 16 * Math.sin(x / 330 + seed);
  context.beginPath();
  for (let x = -10; x <= WIDTH_PX + 10; x += 10) {
    context.lineTo(x, getRoadY(x));
  }
  context.strokeStyle = '#d7d9dc';
  context.lineWidth = 50;
  context.stroke();
  context.strokeStyle = '#44474e';
  context.lineWidth = 44;
  context.stroke();
  CAR_COLORS.forEach((color, index) => {
    const x = (seed + index * 430) % WIDTH_PX;
    context.fillStyle = color;
    context.beginPath();
    context.roundRect(x, getRoadY(x) - 4, 46, 12, 5);
    context.roundRect(x + 10, getRoadY(x) - 12, 22, 12, 6);
    context.fill();
  });
}

/** Returns JPEG bytes of a landscape; without a DOM (in Node) it is empty. */
export function drawPanorama(seed) {
  if (typeof document === 'undefined') {
    return EMPTY_JPEG;
  }
  const canvas = document.createElement('canvas');
  canvas.width = WIDTH_PX;
  canvas.height = HEIGHT_PX;
  const context = canvas.getContext('2d');
  drawSky(context, seed);
  HILL_LAYERS.forEach((layer, index) =>
    drawHill(context, layer, seed + index * 2),
  );
  drawRoad(context, seed);
  const [, base64] = canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',');
  return toUint8Array(base64);
}
