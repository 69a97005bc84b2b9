import { toLocalPoint, track } from '../../../track';
import { getLineStyles, getStartLinePoints } from '../lineStyles';
import { createLine, splitLine, splitLoop, subdividePoints } from './chunks';

let bundledChunks = null;

function getBundledChunks() {
  bundledChunks ??= {
    roads: track.roads.flatMap(road =>
      splitLine(createLine(subdividePoints(road.points.map(toLocalPoint)))),
    ),
    centreline: splitLoop(track),
    racingLine: splitLoop(track.racingLine),
  };
  return bundledChunks;
}

function createOutlineStyles({ outline, edge }) {
  if (!edge) {
    return [outline];
  }
  const offsetPt = (outline.widthPt - edge.widthPt) / 2;
  return [
    { ...edge, offsetPt: -offsetPt },
    { ...edge, offsetPt },
  ];
}

function createLayer(id, chunks, lineStyle) {
  return (
    lineStyle && { id, chunks, lineCap: 'round', offsetPt: 0, ...lineStyle }
  );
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
    createLayer('road', roads, lineStyles.road),
    createLayer('asphalt', centreline, lineStyles.asphalt),
    ...createOutlineStyles(lineStyles).map(lineStyle =>
      createLayer('outline', centreline, lineStyle),
    ),
    createLayer('startLine', startLine, {
      ...lineStyles.startLine,
      lineCap: 'butt',
    }),
    createLayer('racingLine', racingLine, lineStyles.racingLine),
    createLayer('trace', traceChunks, lineStyles.trace),
  ].filter(Boolean);
}
