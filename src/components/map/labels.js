import { getPointAt, toLocalPoint, track } from '../../track';
import { getRightVector, RIBBON_ZOOM } from './lineStyles';

// Below this zoom the circuit is too small for any label but its name.
const MIN_LABEL_ZOOM = -5.5;
const MIN_CORNER_ZOOM = -3.25;
// From this zoom, which includes all of follow mode, no corner is left out.
const ALL_CORNERS_ZOOM = -1;
const CORNER_OFFSET_PT = 26;
const SPACING_PT = 44;
const OVERVIEW_SPACING_PT = 60;
const CAPTION_SPACING_PT = 100;
export const NO_OFFSET = { x: 0, y: 0 };

// A label is drawn at the local point (x, y), moved by `offsetPt` screen
// points towards east and north.
export const CIRCUIT_LABEL = {
  key: 'circuit',
  type: 'circuit',
  x: 0,
  y: 0,
  offsetPt: NO_OFFSET,
};

/** The label is outside the corner, where it hides neither apex nor line. */
function createCornerLabel(corner) {
  const apex = getPointAt(corner.apexDistM);
  const right = getRightVector(apex.headingDeg);
  const side = corner.direction === 'L' ? 1 : -1;
  return {
    key: `corner-${corner.id}`,
    type: 'corner',
    corner,
    x: apex.x + (side * right.x * track.widthM) / 2,
    y: apex.y + (side * right.y * track.widthM) / 2,
    offsetPt: {
      x: side * right.x * CORNER_OFFSET_PT,
      y: side * right.y * CORNER_OFFSET_PT,
    },
  };
}

function createPlaceLabel(place, selectedPlaceId) {
  return {
    key: `place-${place.id}`,
    type: 'place',
    place,
    isSelected: place.id === selectedPlaceId,
    ...toLocalPoint(place),
    offsetPt: NO_OFFSET,
  };
}

/** Returns the labels of `corners` and `places`, highest priority first. */
export function createLabels({ corners = [], places = [], selectedPlaceId }) {
  return [
    ...places
      .map(place => createPlaceLabel(place, selectedPlaceId))
      .sort((a, b) => Number(b.isSelected) - Number(a.isSelected)),
    ...corners
      .map(createCornerLabel)
      .sort((a, b) => a.corner.severity - b.corner.severity),
  ];
}

export function getLabelPoint({ x, y, offsetPt }, zoom) {
  'worklet';
  return { x: x + offsetPt.x / 2 ** zoom, y: y + offsetPt.y / 2 ** zoom };
}

function getMinSpacingPt(label, zoom) {
  if (label.type === 'corner' && zoom >= ALL_CORNERS_ZOOM) {
    return 0;
  }
  return zoom >= RIBBON_ZOOM ? SPACING_PT : OVERVIEW_SPACING_PT;
}

/** Returns [{label, hasCaption}] for the `labels` that have room at `zoom`. */
export function selectLabels(labels, zoom) {
  if (zoom < MIN_LABEL_ZOOM) {
    return [{ label: CIRCUIT_LABEL, hasCaption: true }];
  }
  const selection = [];

  function hasRoom(point, spacingPt) {
    const spacingM = spacingPt / 2 ** zoom;
    return selection.every(
      ({ point: other }) =>
        other === point ||
        Math.hypot(other.x - point.x, other.y - point.y) >= spacingM,
    );
  }

  for (const label of labels) {
    const point = getLabelPoint(label, zoom);
    const isInZoomRange = label.type === 'place' || zoom >= MIN_CORNER_ZOOM;
    if (isInZoomRange && hasRoom(point, getMinSpacingPt(label, zoom))) {
      selection.push({ label, point });
    }
  }
  return selection.map(({ label, point }) => ({
    label,
    hasCaption:
      label.type === 'place' &&
      (label.isSelected ||
        (zoom >= RIBBON_ZOOM && hasRoom(point, CAPTION_SPACING_PT))),
  }));
}
