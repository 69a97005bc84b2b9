import { mapColors } from '../../constants/mapTheme';
import { getPointAt, track } from '../../track';
import { clamp } from '../../utils/math';
import { RADIANS_PER_DEGREE } from '../../utils/units';

/** From this zoom the circuit is a ribbon with two edges, below it one line. */
export const RIBBON_ZOOM = -2;

const MIN_ROAD_ZOOM = -3.75;
const OUTLINE_WIDTH_PT = 3;
const START_LINE_OVERHANG_PT = 5;

// Each width is true to scale between its limits in screen points.
const WIDTHS = {
  road: { widthM: 6, minPt: 1.5, maxPt: 24 },
  asphalt: { widthM: track.widthM + 1, minPt: 7, maxPt: Infinity },
  edge: { widthM: 1.15, minPt: 1.25, maxPt: 3 },
  racingLine: { widthM: 1.8, minPt: 2, maxPt: 5 },
  startLine: { widthM: 2.5, minPt: 2.5, maxPt: 8 },
  trace: { widthM: 3, minPt: 5, maxPt: 8 },
};

/**
 * Returns each line's {color, widthPt} at `zoom`, or null if it is hidden.
 * `outline` is the circuit's full width, with both edges.
 */
export function getLineStyles(zoom, { showRacingLine, hasTrace }) {
  const isRibbon = zoom >= RIBBON_ZOOM;

  function createStyle(color, { widthM, minPt, maxPt }) {
    return { color, widthPt: clamp(widthM * 2 ** zoom, minPt, maxPt) };
  }

  const asphalt = createStyle(mapColors.asphalt, WIDTHS.asphalt);
  const edge = createStyle(mapColors.trackEdge, WIDTHS.edge);
  const outline = isRibbon
    ? { color: edge.color, widthPt: asphalt.widthPt + 2 * edge.widthPt }
    : {
        color: hasTrace ? mapColors.mainRoad : edge.color,
        widthPt: OUTLINE_WIDTH_PT,
      };
  return {
    road:
      zoom >= MIN_ROAD_ZOOM ? createStyle(mapColors.road, WIDTHS.road) : null,
    outline,
    edge: isRibbon ? edge : null,
    asphalt: isRibbon ? asphalt : null,
    startLine: createStyle(mapColors.trackEdge, WIDTHS.startLine),
    racingLine:
      isRibbon && showRacingLine
        ? createStyle(mapColors.racingLine, WIDTHS.racingLine)
        : null,
    trace: hasTrace ? createStyle(mapColors.trackEdge, WIDTHS.trace) : null,
  };
}

/** Returns the unit vector to the driver's right at a compass heading. */
export function getRightVector(headingDeg) {
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  return { x: Math.cos(headingRad), y: -Math.sin(headingRad) };
}

/** Returns the ends of a start line slightly wider than the drawn circuit. */
export function getStartLinePoints(zoom, outlineWidthPt) {
  const { x, y, headingDeg } = getPointAt(track.startLine.distM);
  const right = getRightVector(headingDeg);
  const reachM = (outlineWidthPt / 2 + START_LINE_OVERHANG_PT) / 2 ** zoom;
  return [-reachM, reachM].map(offsetM => ({
    x: x + right.x * offsetM,
    y: y + right.y * offsetM,
  }));
}
