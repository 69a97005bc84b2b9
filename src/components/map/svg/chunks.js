import { toLocalPoint } from '../../../track';
import { interpolate } from '../../../utils/math';

const MAX_CHUNK_SIZE_M = 30;

/** Converts [{x, y}] to a line, which has the centreline's {xM, yM} form. */
export function createLine(points) {
  return { xM: points.map(({ x }) => x), yM: points.map(({ y }) => y) };
}

/** Adds points along long segments, whose boxes would span many empty tiles. */
export function subdividePoints(points) {
  return points.flatMap((point, index) => {
    const next = points[index + 1] ?? point;
    const lengthM = Math.hypot(next.x - point.x, next.y - point.y);
    const count = Math.max(1, Math.round(lengthM / MAX_CHUNK_SIZE_M));
    return Array.from({ length: count }, (_, step) => ({
      x: interpolate(point.x, next.x, step / count),
      y: interpolate(point.y, next.y, step / count),
    }));
  });
}

function startChunk(line, index, color) {
  const x = line.xM[index];
  const y = line.yM[index];
  return {
    line,
    color,
    firstIndex: index,
    lastIndex: index,
    minX: x,
    maxX: x,
    minY: y,
    maxY: y,
  };
}

/**
 * Splits `line` into short index ranges with bounding boxes, so that a tile
 * finds its part without reading every point. With `colors` (one per point),
 * each chunk has a single colour.
 */
export function splitLine(line, colors) {
  const { xM, yM } = line;
  const chunks = [];
  let chunk = null;
  for (let index = 1; index < xM.length; index++) {
    if (chunk === null) {
      chunk = startChunk(line, index - 1, colors?.[index - 1]);
      chunks.push(chunk);
    }
    chunk.lastIndex = index;
    chunk.minX = Math.min(chunk.minX, xM[index]);
    chunk.maxX = Math.max(chunk.maxX, xM[index]);
    chunk.minY = Math.min(chunk.minY, yM[index]);
    chunk.maxY = Math.max(chunk.maxY, yM[index]);
    if (
      colors?.[index] !== chunk.color ||
      chunk.maxX - chunk.minX > MAX_CHUNK_SIZE_M ||
      chunk.maxY - chunk.minY > MAX_CHUNK_SIZE_M
    ) {
      chunk = null;
    }
  }
  return chunks;
}

/** Splits a closed line, adding the segment from its last point to its first. */
export function splitLoop(line) {
  const { xM, yM } = line;
  const lastIndex = xM.length - 1;
  return [
    ...splitLine(line),
    ...splitLine({ xM: [xM[lastIndex], xM[0]], yM: [yM[lastIndex], yM[0]] }),
  ];
}

export function splitTrace(trace) {
  return splitLine(
    createLine(trace.map(toLocalPoint)),
    trace.map(({ color }) => color),
  );
}
