import { RADIANS_PER_DEGREE } from '../../../utils/units';
import { getCameraShiftPt, toScreenPoint } from '../camera';
import { FOLLOW_ZOOM_RANGE } from '../framing';
import { RIBBON_ZOOM } from '../lineStyles';

// React sees the moving camera only as an occasional snapshot, {camera,
// viewport}, and mounts the tiles and labels within a margin of it.

const MARGIN_PT = 128;
// The rest of the margin covers the time that React takes to mount a tile.
const MAX_DRIFT_PT = 104;
const MAX_RASTER_ZOOM_ERROR = 0.4;
// Wider than follow mode's range, so that a change of speed redraws no tile.
const MAX_RIBBON_ZOOM_OUT = FOLLOW_ZOOM_RANGE + 0.1;

/** Returns the distance from the camera's anchor to the farthest corner. */
function getViewRadiusPt({ anchorX, anchorY }, { width, height }) {
  'worklet';
  return Math.hypot(
    Math.max(anchorX, width - anchorX),
    Math.max(anchorY, height - anchorY),
  );
}

export function isSnapshotStale(snapshotCamera, camera, viewport) {
  'worklet';
  const turnDeg = Math.abs(camera.headingDeg - snapshotCamera.headingDeg);
  const scaleChange = 2 ** Math.abs(camera.zoom - snapshotCamera.zoom) - 1;
  const cornerDriftPt =
    Math.hypot(turnDeg * RADIANS_PER_DEGREE, scaleChange) *
    getViewRadiusPt(camera, viewport);
  return (
    getCameraShiftPt(snapshotCamera, camera) + cornerDriftPt > MAX_DRIFT_PT
  );
}

/** Keeps `rasterZoom` for as long as its tiles look sharp at `zoom`. */
export function chooseRasterZoom(rasterZoom, zoom) {
  const maxZoomOut =
    zoom >= RIBBON_ZOOM ? MAX_RIBBON_ZOOM_OUT : MAX_RASTER_ZOOM_ERROR;
  const isUsable =
    zoom <= rasterZoom + MAX_RASTER_ZOOM_ERROR &&
    zoom >= rasterZoom - maxZoomOut;
  return isUsable ? rasterZoom : zoom;
}

/** Returns how far from the camera's point a covered point can be. */
export function getCoverageRadiusM({ camera, viewport }) {
  return (getViewRadiusPt(camera, viewport) + MARGIN_PT) / 2 ** camera.zoom;
}

/** Tests whether a circle around a local point reaches the snapshot's margin. */
export function isCovered({ camera, viewport }, point, radiusM = 0) {
  const { x, y } = toScreenPoint(camera, point);
  const distancePt = Math.hypot(
    Math.max(-x, 0, x - viewport.width),
    Math.max(-y, 0, y - viewport.height),
  );
  return distancePt <= MARGIN_PT + radiusM * 2 ** camera.zoom;
}
