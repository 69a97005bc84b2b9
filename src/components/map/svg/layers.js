import { toLocalPoint, track } from '../../../track';
import { getLineStyles, getStartLinePoints } from '../lineStyles';
import { createLine, splitLine, splitLoop, subdividePoints } from './chunks';

let bundledChunks = null;

function getBundledChunks() {
  bundledChunks ??= {
    roads: track.roads.flatMap(road => splitLine(createLine(subdividePoints(road.points.map(toLocalPoint))))),
    centreline: splitLoop(track),
    racingLine: splitLoop(track.racingLine),
  };
  return bundledChunks;
}

/** Returns the lines shown at `zoom`, in drawing order. */
export function createLayers(zoom, { showRacingLine, traceChunks }) {
  const { roads, centreline, racingLine } = getBundledChunks();
  const lineStyles = getLineStyles(zoom, {
    showRacingLine,
    hasTrace: traceChunks.length > 0,
  });
  const startLine = splitLine(
    createLine(getStartLinePoints(zoom, lineStyles.outline.widthPt)),
  );
  return [
    { id: 'road', chunks: roads },
    { id: 'outline', chunks: centreline },
    { id: 'asphalt', chunks: centreline },
    { id: 'startLine', chunks: startLine, lineCap: 'butt' },
    { id: 'racingLine', chunks: racingLine },
    { id: 'trace', chunks: traceChunks },
  ]
    .filter(({ id }) => lineStyles[id] !== null)
    .map(layer => ({ lineCap: 'round', ...layer, ...lineStyles[layer.id] }));
}
