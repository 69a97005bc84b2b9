import { createPathData } from './pathData';
import { getCoverageRadiusM, isCovered } from './snapshot';

// Tiles are laid out in raster space: screen points at the raster zoom, with x
// east and y south of the local origin.

const TILE_SIZE_PT = 200;
// Neighbours overlap, which hides the seams of rotated or scaled tiles.
const TILE_OVERLAP_PT = 2;

/** Returns how far a layer's stroke extends from its line. */
function getReachPt({ widthPt, offsetPt }) {
  return widthPt / 2 + Math.abs(offsetPt);
}

function getChunkBox(chunk, scale, layer) {
  const reachPt = getReachPt(layer) + TILE_OVERLAP_PT;
  return {
    left: chunk.minX * scale - reachPt,
    right: chunk.maxX * scale + reachPt,
    top: -chunk.maxY * scale - reachPt,
    bottom: -chunk.minY * scale + reachPt,
  };
}

/** Returns the chunks of `layer` whose stroke may reach into `box`. */
function findChunks(layer, scale, box) {
  const reachPt = getReachPt(layer);
  const minX = (box.left - reachPt) / scale;
  const maxX = (box.right + reachPt) / scale;
  const minY = -(box.bottom + reachPt) / scale;
  const maxY = -(box.top - reachPt) / scale;
  return layer.chunks.filter(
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

/** Of the layers that follow the same line, the widest decides on the tiles. */
function listWidestLayers(layers) {
  const narrowFirst = [...layers].sort((a, b) => getReachPt(a) - getReachPt(b));
  return new Map(narrowFirst.map(layer => [layer.chunks, layer])).values();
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

  for (const layer of listWidestLayers(layers)) {
    for (const chunk of findChunks(layer, scale, coverageBox)) {
      const chunkBox = getChunkBox(chunk, scale, layer);
      addTiles(intersectBoxes(chunkBox, coverageBox));
    }
  }
  // The order is fixed because Android redraws a view that is moved in its list.
  return Array.from(tiles.values())
    .filter(tile => isTileCovered(snapshot, tile, scale))
    .sort((a, b) => a.row - b.row || a.column - b.column);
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
  const chunkBoxes = tileLayers.flatMap(layer =>
    layer.chunks.map(chunk => getChunkBox(chunk, scale, layer)),
  );
  if (chunkBoxes.length === 0) {
    return null;
  }
  const box = intersectBoxes(tileBox, chunkBoxes.reduce(uniteBoxes));
  const paths = tileLayers.flatMap(layer =>
    groupByColor(layer.chunks, layer.color).map(({ color, chunks }) => ({
      layer,
      color,
      data: createPathData(chunks, { scale, box, offsetPt: layer.offsetPt }),
    })),
  );
  return { box, paths };
}
