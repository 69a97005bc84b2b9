import { getTurnDeg, interpolate } from '../../utils/math';
import { MS_PER_SECOND, RADIANS_PER_DEGREE } from '../../utils/units';
import { getCameraShiftPt } from './camera';
import { getFollowCamera } from './framing';

export const SAMPLE_INTERVAL_MS = 125;
// Longer than the interval, so that a late sample does not stall the motion.
export const GLIDE_DURATION_MS = 2 * SAMPLE_INTERVAL_MS;

// The share of the remaining difference that one sample removes.
const ZOOM_SMOOTHING = 0.3;
const ANCHOR_SMOOTHING = 0.4;
const HEADING_SMOOTHING = 0.6;

const MAX_ARROW_GLIDE_M = 250;
const MAX_CAMERA_GLIDE_PT = 500;
const MIN_MOVEMENT_M = 0.1;
const MIN_SHIFT_PT = 0.25;
const MIN_TURN_DEG = 0.1;
const MIN_ZOOM_CHANGE = 0.005;

/** Returns where the car will be when a glide that starts now ends. */
function extrapolatePose(pose) {
  const stepM = (pose.speedMps * GLIDE_DURATION_MS) / MS_PER_SECOND;
  return {
    ...pose,
    x: pose.x + stepM * Math.sin(pose.headingDeg * RADIANS_PER_DEGREE),
    y: pose.y + stepM * Math.cos(pose.headingDeg * RADIANS_PER_DEGREE),
  };
}

function isSameCamera(from, to) {
  return (
    getCameraShiftPt(from, to) < MIN_SHIFT_PT &&
    Math.abs(to.zoom - from.zoom) < MIN_ZOOM_CHANGE &&
    Math.abs(getTurnDeg(from.headingDeg, to.headingDeg)) < MIN_TURN_DEG
  );
}

function smoothCamera(from, to) {
  const turnDeg = getTurnDeg(from.headingDeg, to.headingDeg);
  return {
    x: to.x,
    y: to.y,
    anchorX: interpolate(from.anchorX, to.anchorX, ANCHOR_SMOOTHING),
    anchorY: interpolate(from.anchorY, to.anchorY, ANCHOR_SMOOTHING),
    zoom: interpolate(from.zoom, to.zoom, ZOOM_SMOOTHING),
    headingDeg: from.headingDeg + turnDeg * HEADING_SMOOTHING,
  };
}

/**
 * Turns pose samples into commands for `renderer`, and sends none while
 * nothing moves. Headings are not wrapped at 360, so that a linear animation
 * turns the short way round.
 */
export function createPoseTracker(renderer) {
  let arrow = null;
  let camera = null;

  function moveArrow({ x, y, headingDeg }) {
    const stepM = arrow ? Math.hypot(x - arrow.x, y - arrow.y) : Infinity;
    if (stepM > MAX_ARROW_GLIDE_M) {
      arrow = { x, y, headingDeg };
      renderer.setArrow(arrow);
      return;
    }
    const turnDeg = getTurnDeg(arrow.headingDeg, headingDeg);
    if (stepM >= MIN_MOVEMENT_M || Math.abs(turnDeg) >= MIN_TURN_DEG) {
      arrow = { x, y, headingDeg: arrow.headingDeg + turnDeg };
      renderer.glideArrow(arrow);
    }
  }

  function hideArrow() {
    if (arrow) {
      arrow = null;
      renderer.setArrow(null);
    }
  }

  function moveCamera(target) {
    camera ??= renderer.getCamera();
    if (getCameraShiftPt(camera, target) > MAX_CAMERA_GLIDE_PT) {
      camera = target;
      renderer.setCamera(camera);
    } else if (!isSameCamera(camera, target)) {
      camera = smoothCamera(camera, target);
      renderer.glideCamera(camera);
    }
  }

  function addSample(pose, { isFollowing, viewport, orientation }) {
    if (!pose || !isFollowing) {
      camera = null;
    }
    if (!pose) {
      hideArrow();
      return;
    }
    const nextPose = extrapolatePose(pose);
    moveArrow(nextPose);
    if (isFollowing) {
      moveCamera(getFollowCamera(nextPose, viewport, orientation));
    }
  }

  return { addSample };
}
