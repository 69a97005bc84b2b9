import { useCallback, useEffect, useMemo, useRef } from 'react';
import { getClearArea, getFixedCamera } from './framing';
import { createPoseTracker, SAMPLE_INTERVAL_MS } from './poseTracker';

/** Keeps a panned map's centre in view when the phone is rotated. */
function useCenterOnRotation(renderer, viewport, isEnabled) {
  const centerRef = useRef(null);

  useEffect(() => {
    const to = getClearArea(viewport).center;
    const from = centerRef.current ?? to;
    centerRef.current = to;
    // A card that appears moves the centre only vertically, and is ignored.
    if (isEnabled && to.x !== from.x) {
      const camera = renderer.getCamera();
      renderer.setCamera({
        ...camera,
        anchorX: camera.anchorX + to.x - from.x,
        anchorY: camera.anchorY + to.y - from.y,
      });
    }
  }, [renderer, viewport, isEnabled]);
}

/**
 * Drives a map's camera and arrow from its props. `renderer` is a stable
 * object with getCamera, setCamera, glideCamera, setArrow and glideArrow.
 * Returns the function that the map must call when a gesture starts.
 */
export function useCameraControl(
  renderer,
  { camera, orientation, getPose, isActive, viewport, onPan },
) {
  const isFree = camera === 'free';
  const isFollowing = camera === 'follow';
  const getFollowedPose = isFollowing ? getPose : undefined;
  // Compared by value, so that an inline `camera` object does not undo a pan.
  const { fromDistM, toDistM, headingUp, lat, lon, radiusM } = camera;
  const tracker = useMemo(() => createPoseTracker(renderer), [renderer]);
  // Stops following at once: `camera` becomes 'free' only after a render.
  const isPannedRef = useRef(false);
  useCenterOnRotation(renderer, viewport, isFree && isActive);

  useEffect(() => {
    isPannedRef.current = false;
  }, [isFollowing]);

  useEffect(() => {
    if (!isFree && !getFollowedPose?.()) {
      const target = { fromDistM, toDistM, headingUp, lat, lon, radiusM };
      renderer.setCamera(getFixedCamera(target, viewport));
    }
  }, [
    renderer,
    viewport,
    isFree,
    getFollowedPose,
    fromDistM,
    toDistM,
    headingUp,
    lat,
    lon,
    radiusM,
  ]);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    function samplePose() {
      tracker.addSample(getPose?.(), {
        isFollowing: isFollowing && !isPannedRef.current,
        viewport,
        orientation,
      });
    }
    samplePose();
    if (!getPose) {
      return undefined;
    }
    // Animations run in real time, so this timer is not the injected clock's.
    const intervalId = setInterval(samplePose, SAMPLE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [tracker, getPose, isActive, isFollowing, viewport, orientation]);

  return useCallback(() => {
    isPannedRef.current = true;
    onPan?.();
  }, [onPan]);
}
