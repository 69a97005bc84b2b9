import { getCoverageRadiusM, isCovered } from './snapshot';

// Tiles are laid out in raster space: screen points at the raster zoom, with x
// east and y south of the local origin.

const TILE_SIZE_PT = 200;
// Neighbours overlap, which hides the seams of rotated or scaled tiles.
const TILE_OVERLAP_PT = 2;
const MIN_POINT_SPACING_PT = 1.5;

function getChunkBox(chunk, scale, widthPt) {
  const reachPt = widthPt / 2 + TILE_OVERLAP_PT;
  return {
    left: chunk.minX * scale - reachPt,
    right: chunk.maxX * scale + reachPt,
    top: -chunk.maxY * scale - reachPt,
    bottom: -chunk.minY * scale + reachPt,
  };
}

/** Returns the chunks of `layer` whose stroke may reach into `box`. */
function findChunks({ chunks, widthPt }, scale, box) {
  const minX = (box.left - widthPt / 2) / scale;
  const maxX = (box.right + widthPt / 2) / scale;
  const minY = -(box.bottom + widthPt / 2) / scale;
  const maxY = -(box.top - widthPt / 2) / scale;
  return chunks.filter(
    chunk =>
      chunk.maxX >= minX &&
      chunk.minX <= maxX &&
      chunk.maxY >= minY &&
      chunk.minY <= maxY,
  );
}

function intersectBoxes(a, b) {
  return {
    left: Math.floor(Math.max(a.left, b.left)),
    right: Math.ceil(Math.min(a.right, b.right)),
    top: Math.floor(Math.max(a.top, b.top)),
    bottom: Math.ceil(Math.min(a.bottom, b.bottom)),
  };
}

function uniteBoxes(a, b) {
  return {
    left: Math.min(a.left, b.left),
    right: Math.max(a.right, b.right),
    top: Math.min(a.top, b.top),
    bottom: Math.max(a.bottom, b.bottom),
  };
}

function getTileBox({ column, row }) {
  return {
    left: column * TILE_SIZE_PT - TILE_OVERLAP_PT,
    right: (column + 1) * TILE_SIZE_PT + TILE_OVERLAP_PT,
    top: row * TILE_SIZE_PT - TILE_OVERLAP_PT,
    bottom: (row + 1) * TILE_SIZE_PT + TILE_OVERLAP_PT,
  };
}

function isTileCovered(snapshot, { column, row }, scale) {
  const sizeM = TILE_SIZE_PT / scale;
  const center = { x: (column + 0.5) * sizeM, y: -(row + 0.5) * sizeM };
  return isCovered(snapshot, center, sizeM * Math.SQRT1_2);
}

function toTileIndex(positionPt) {
  return Math.floor(positionPt / TILE_SIZE_PT);
}

/** Lists the tiles that `snapshot` covers and a line reaches. */
export function listTiles(layers, zoom, snapshot) {
  const scale = 2 ** zoom;
  const x = snapshot.camera.x * scale;
  const y = -snapshot.camera.y * scale;
  const radiusPt = getCoverageRadiusM(snapshot) * scale;
  const coverageBox = {
    left: x - radiusPt,
    right: x + radiusPt,
    top: y - radiusPt,
    bottom: y + radiusPt,
  };
  const tiles = new Map();

  function addTiles({ left, right, top, bottom }) {
    const lastColumn = toTileIndex(right);
    for (let row = toTileIndex(top); row <= toTileIndex(bottom); row++) {
      for (let column = toTileIndex(left); column <= lastColumn; column++) {
        const key = `${column},${row}`;
        tiles.set(key, { key, column, row });
      }
    }
  }

  for (const layer of layers) {
    for (const chunk of findChunks(layer, scale, coverageBox)) {
      const chunkBox = getChunkBox(chunk, scale, layer.widthPt);
      addTiles(intersectBoxes(chunkBox, coverageBox));
    }
  }
  // The order is fixed because Android redraws a view that is moved in its list.
  return Array.from(tiles.values())
    .filter(tile => isTileCovered(snapshot, tile, scale))
    .sort((a, b) => a.row - b.row || a.column - b.column);
}

function createPathData(chunks, scale, { left, top }) {
  const commands = [];
  let previousChunk = null;
  let previousX = 0;
  let previousY = 0;
  for (const chunk of chunks) {
    const { line, firstIndex, lastIndex } = chunk;
    const isContinued =
      previousChunk?.line === line && previousChunk.lastIndex === firstIndex;
    const startIndex = isContinued ? firstIndex + 1 : firstIndex;
    for (let index = startIndex; index <= lastIndex; index++) {
      const x = line.xM[index] * scale - left;
      const y = -line.yM[index] * scale - top;
      if (
        index === firstIndex ||
        index === lastIndex ||
        Math.hypot(x - previousX, y - previousY) >= MIN_POINT_SPACING_PT
      ) {
        const command = index === firstIndex ? 'M' : 'L';
        commands.push(`${command}${x.toFixed(1)} ${y.toFixed(1)}`);
        previousX = x;
        previousY = y;
      }
    }
    previousChunk = chunk;
  }
  return commands.join('');
}

/** Rare colours come last, so that their neighbours' caps do not cover them. */
function groupByColor(chunks, defaultColor) {
  const groups = {};
  for (const chunk of chunks) {
    const color = chunk.color ?? defaultColor;
    groups[color] ??= { color, chunks: [] };
    groups[color].chunks.push(chunk);
  }
  return Object.values(groups).sort(
    (a, b) => b.chunks.length - a.chunks.length,
  );
}

/**
 * Returns a tile's paths and their box, or null if it is empty. The box is
 * cropped to the lines, since its area is the size of the native bitmap.
 */
export function createTileDrawing(layers, zoom, tile) {
  const scale = 2 ** zoom;
  const tileBox = getTileBox(tile);
  const tileLayers = layers.map(layer => ({
    ...layer,
    chunks: findChunks(layer, scale, tileBox),
  }));
  const chunkBoxes = tileLayers.flatMap(({ chunks, widthPt }) =>
    chunks.map(chunk => getChunkBox(chunk, scale, widthPt)),
  );
  if (chunkBoxes.length === 0) {
    return null;
  }
  const box = intersectBoxes(tileBox, chunkBoxes.reduce(uniteBoxes));
  const paths = tileLayers.flatMap(layer =>
    groupByColor(layer.chunks, layer.color).map(({ color, chunks }) => ({
      layer,
      color,
      data: createPathData(chunks, scale, box),
    })),
  );
  return { box, paths };
}
