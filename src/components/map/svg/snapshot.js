import { getCameraShiftPt } from '../camera';
import { FOLLOW_ZOOM_RANGE } from '../framing';
import { RIBBON_ZOOM } from '../lineStyles';

// React sees the moving camera only as an occasional snapshot, from which it
// chooses the tiles and labels to mount.

const MAX_SHIFT_PT = 64;
const MAX_ZOOM_CHANGE = 0.12;
// Covers the movement that the two limits above allow.
const COVERAGE_MARGIN_PT = 128;
const MAX_RASTER_ZOOM_ERROR = 0.4;
// Wider than follow mode's range, so that a change of speed redraws no tile.
const MAX_RIBBON_ZOOM_OUT = FOLLOW_ZOOM_RANGE + 0.1;

export function isSnapshotStale(snapshotCamera, camera) {
  'worklet';
  return (
    getCameraShiftPt(snapshotCamera, camera) > MAX_SHIFT_PT ||
    Math.abs(camera.zoom - snapshotCamera.zoom) > MAX_ZOOM_CHANGE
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

/** Returns the circle, in metres, that holds the viewport at any heading. */
export function getCoverage(camera, { width, height }) {
  const { x, y, anchorX, anchorY, zoom } = camera;
  const radiusPt = Math.hypot(
    Math.max(anchorX, width - anchorX),
    Math.max(anchorY, height - anchorY),
  );
  return { x, y, radiusM: (radiusPt + COVERAGE_MARGIN_PT) / 2 ** zoom };
}

export function isCovered({ x, y }, coverage) {
  return Math.hypot(x - coverage.x, y - coverage.y) <= coverage.radiusM;
}
