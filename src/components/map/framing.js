import {
  getForwardDistance,
  getPointAt,
  toLocalPoint,
  track,
} from '../../track';
import { clamp, interpolate } from '../../utils/math';
import { fromScreenPoint, MAX_ZOOM, MIN_ZOOM, toScreenPoint } from './camera';

const MIN_AREA_SIZE_PT = 80;
const OVERVIEW_MARGIN_PT = 20;
// Leaves room for the corner labels beside the track.
const STRETCH_MARGIN_PT = 36;
const STRETCH_SAMPLE_COUNT = 40;
const OUTLINE_SAMPLE_COUNT = 400;
const DEFAULT_RADIUS_M = 400;

const SLOW_SPEED_MPS = 20;
const FAST_SPEED_MPS = 60;
const SLOW_ZOOM = 0.95;
export const FOLLOW_ZOOM_RANGE = 1;
// A lower map zooms out, so that it shows about as much road ahead.
const FULL_ZOOM_HEIGHT_PT = 360;
const MIN_HEIGHT_FACTOR = 0.6;
const CAR_HEIGHT_FRACTION = 0.86;
const MIN_CAR_CLEARANCE_PT = 36;

// Between these distances from the circuit the car moves to the map's centre.
const NEAR_CIRCUIT_M = 100;
const FAR_FROM_CIRCUIT_M = 300;
const CIRCUIT_SPAN_M = 6500;
const REMOTE_RADIUS_FRACTION = 0.36;

function sampleStretch(fromDistM, lengthM, count) {
  return Array.from({ length: count + 1 }, (_, index) =>
    getPointAt(fromDistM + (lengthM * index) / count),
  );
}

const outlinePoints = sampleStretch(0, track.lengthM, OUTLINE_SAMPLE_COUNT);

/** Returns the size and centre of the part of `viewport` inside its padding. */
export function getClearArea({ width, height, padding }) {
  const { top, right, bottom, left } = padding;
  return {
    width: Math.max(MIN_AREA_SIZE_PT, width - left - right),
    height: Math.max(MIN_AREA_SIZE_PT, height - top - bottom),
    center: { x: (left + width - right) / 2, y: (top + height - bottom) / 2 },
  };
}

function toZoom(pointsPerMetre) {
  return clamp(Math.log2(pointsPerMetre), MIN_ZOOM, MAX_ZOOM);
}

function getExtent(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, size: max - min };
}

function fitPoints(points, area, { headingDeg, marginPt }) {
  const unitCamera = {
    x: 0,
    y: 0,
    anchorX: 0,
    anchorY: 0,
    zoom: 0,
    headingDeg,
  };
  const rotatedPoints = points.map(point => toScreenPoint(unitCamera, point));
  const horizontal = getExtent(rotatedPoints.map(({ x }) => x));
  const vertical = getExtent(rotatedPoints.map(({ y }) => y));
  return {
    ...fromScreenPoint(unitCamera, {
      x: horizontal.middle,
      y: vertical.middle,
    }),
    anchorX: area.center.x,
    anchorY: area.center.y,
    zoom: toZoom(
      Math.min(
        (area.width - 2 * marginPt) / horizontal.size,
        (area.height - 2 * marginPt) / vertical.size,
      ),
    ),
    headingDeg,
  };
}

function frameStretch({ fromDistM, toDistM, headingUp }, area) {
  const lengthM = getForwardDistance(fromDistM, toDistM);
  const points = sampleStretch(fromDistM, lengthM, STRETCH_SAMPLE_COUNT);
  return fitPoints(points, area, {
    headingDeg: headingUp ? points[0].headingDeg : 0,
    marginPt: STRETCH_MARGIN_PT,
  });
}

function framePosition({ lat, lon, radiusM = DEFAULT_RADIUS_M }, area) {
  const { x, y } = toLocalPoint({ lat, lon });
  const diagonal = [
    { x: x - radiusM, y: y - radiusM },
    { x: x + radiusM, y: y + radiusM },
  ];
  return fitPoints(diagonal, area, { headingDeg: 0, marginPt: 0 });
}

/** Returns the camera for a stretch, a position, or else the whole circuit. */
export function getFixedCamera(target, viewport) {
  const area = getClearArea(viewport);
  if (target.fromDistM !== undefined) {
    return frameStretch(target, area);
  }
  if (target.lat !== undefined) {
    return framePosition(target, area);
  }
  return fitPoints(outlinePoints, area, {
    headingDeg: 0,
    marginPt: OVERVIEW_MARGIN_PT,
  });
}

function getFraction(value, min, max) {
  return clamp((value - min) / (max - min), 0, 1);
}

function getSpeedZoom(speedMps, area) {
  const heightFactor = area.height / FULL_ZOOM_HEIGHT_PT;
  return (
    SLOW_ZOOM +
    Math.log2(clamp(heightFactor, MIN_HEIGHT_FACTOR, 1)) -
    FOLLOW_ZOOM_RANGE * getFraction(speedMps, SLOW_SPEED_MPS, FAST_SPEED_MPS)
  );
}

function getDistanceToCircuit({ x, y }) {
  return outlinePoints.reduce(
    (nearestM, point) =>
      Math.min(nearestM, Math.hypot(point.x - x, point.y - y)),
    Infinity,
  );
}

/** Returns the zoom that shows the circuit at any heading of a centred car. */
function getRemoteZoom(distanceM, area) {
  const radiusPt = Math.min(area.width, area.height) * REMOTE_RADIUS_FRACTION;
  return toZoom(radiusPt / (distanceM + Math.min(distanceM, CIRCUIT_SPAN_M)));
}

export function getFollowCamera(pose, viewport, orientation) {
  const area = getClearArea(viewport);
  const isHeadingUp = orientation === 'heading';
  const distanceM = pose.distM === null ? getDistanceToCircuit(pose) : 0;
  const remoteness = getFraction(distanceM, NEAR_CIRCUIT_M, FAR_FROM_CIRCUIT_M);
  const speedZoom = getSpeedZoom(pose.speedMps, area);
  const remoteZoom = Math.min(speedZoom, getRemoteZoom(distanceM, area));
  const carOffsetPt = Math.min(
    area.height * (CAR_HEIGHT_FRACTION - 0.5),
    area.height / 2 - MIN_CAR_CLEARANCE_PT,
  );
  return {
    x: pose.x,
    y: pose.y,
    anchorX: area.center.x,
    anchorY: area.center.y + (isHeadingUp ? carOffsetPt * (1 - remoteness) : 0),
    zoom: interpolate(speedZoom, remoteZoom, remoteness),
    headingDeg: isHeadingUp ? pose.headingDeg : 0,
  };
}

/** Returns the camera that a map with these props starts with. */
export function getInitialCamera({ camera, getPose, orientation, viewport }) {
  const pose = camera === 'follow' || camera === 'free' ? getPose?.() : null;
  return pose
    ? getFollowCamera(pose, viewport, orientation)
    : getFixedCamera(camera, viewport);
}
