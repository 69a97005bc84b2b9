import { RADIANS_PER_DEGREE } from '../../utils/units';

// A camera is {x, y, anchorX, anchorY, zoom, headingDeg}: it shows the local
// point (x, y) at the screen point (anchorX, anchorY), with headingDeg pointing
// up and 2 ** zoom screen points per metre. These functions are worklets, so
// both the UI thread and the JS thread can call them.

export const MIN_ZOOM = -18;
export const MAX_ZOOM = 2;

export function toScreenPoint(camera, { x, y }) {
  'worklet';
  const scale = 2 ** camera.zoom;
  const sin = Math.sin(camera.headingDeg * RADIANS_PER_DEGREE);
  const cos = Math.cos(camera.headingDeg * RADIANS_PER_DEGREE);
  const eastM = x - camera.x;
  const northM = y - camera.y;
  return {
    x: camera.anchorX + (eastM * cos - northM * sin) * scale,
    y: camera.anchorY - (eastM * sin + northM * cos) * scale,
  };
}

export function fromScreenPoint(camera, { x, y }) {
  'worklet';
  const scale = 2 ** camera.zoom;
  const sin = Math.sin(camera.headingDeg * RADIANS_PER_DEGREE);
  const cos = Math.cos(camera.headingDeg * RADIANS_PER_DEGREE);
  const rightM = (x - camera.anchorX) / scale;
  const upM = (camera.anchorY - y) / scale;
  return {
    x: camera.x + rightM * cos + upM * sin,
    y: camera.y - rightM * sin + upM * cos,
  };
}

/** Moves the map's content by an offset in screen points. */
export function panCamera(camera, offsetX, offsetY) {
  'worklet';
  const { x, y } = fromScreenPoint(camera, {
    x: camera.anchorX - offsetX,
    y: camera.anchorY - offsetY,
  });
  return { ...camera, x, y };
}

function keepFocalPoint(camera, changedCamera, focalPoint) {
  'worklet';
  const { x, y } = toScreenPoint(
    changedCamera,
    fromScreenPoint(camera, focalPoint),
  );
  return panCamera(changedCamera, focalPoint.x - x, focalPoint.y - y);
}

/** Zooms about the screen point `focalPoint`, within the zoom limits. */
export function zoomCamera(camera, zoomChange, focalPoint) {
  'worklet';
  const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, camera.zoom + zoomChange));
  return keepFocalPoint(camera, { ...camera, zoom }, focalPoint);
}

/** Turns the map's content clockwise about the screen point `focalPoint`. */
export function rotateCamera(camera, angleRad, focalPoint) {
  'worklet';
  const headingDeg = camera.headingDeg - angleRad / RADIANS_PER_DEGREE;
  return keepFocalPoint(camera, { ...camera, headingDeg }, focalPoint);
}

/** Returns an upper bound on how far the anchored point moves on screen. */
export function getCameraShiftPt(from, to) {
  'worklet';
  return (
    Math.hypot(to.x - from.x, to.y - from.y) * 2 ** from.zoom +
    Math.hypot(to.anchorX - from.anchorX, to.anchorY - from.anchorY)
  );
}
