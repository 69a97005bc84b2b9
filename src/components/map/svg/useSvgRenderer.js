import { useCallback, useMemo, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { GLIDE_DURATION_MS } from '../poseTracker';
import { chooseRasterZoom, isSnapshotStale } from './snapshot';

const GLIDE_TIMING = {
  duration: GLIDE_DURATION_MS,
  easing: Easing.linear,
  // Without the glide the map would move just as far, in jerks.
  reduceMotion: ReduceMotion.Never,
};

/** Holds the camera and the arrow in shared values, for `useCameraControl`. */
export function useSvgRenderer(initialCamera, viewport) {
  const sharedCamera = useSharedValue(initialCamera);
  const sharedArrow = useSharedValue({ x: 0, y: 0, headingDeg: 0 });
  const reportedCamera = useSharedValue(initialCamera);
  const [hasArrow, setHasArrow] = useState(false);
  const [snapshotCamera, setSnapshotCamera] = useState(initialCamera);
  const [rasterZoom, setRasterZoom] = useState(initialCamera.zoom);

  const handleCameraMove = useCallback(camera => {
    setSnapshotCamera(camera);
    setRasterZoom(current => chooseRasterZoom(current, camera.zoom));
  }, []);

  const handleCameraIdle = useCallback(camera => {
    setSnapshotCamera(camera);
    setRasterZoom(camera.zoom);
  }, []);

  useAnimatedReaction(
    () => sharedCamera.get(),
    camera => {
      if (isSnapshotStale(reportedCamera.get(), camera, viewport)) {
        reportedCamera.set(camera);
        scheduleOnRN(handleCameraMove, camera);
      }
    },
  );

  const renderer = useMemo(
    () => ({
      getCamera: () => sharedCamera.get(),
      setCamera(camera) {
        reportedCamera.set(camera);
        sharedCamera.set(camera);
        handleCameraIdle(camera);
      },
      glideCamera: camera => sharedCamera.set(withTiming(camera, GLIDE_TIMING)),
      setArrow(arrow) {
        if (arrow) {
          sharedArrow.set(arrow);
        }
        setHasArrow(arrow !== null);
      },
      glideArrow: arrow => sharedArrow.set(withTiming(arrow, GLIDE_TIMING)),
    }),
    [sharedCamera, sharedArrow, reportedCamera, handleCameraIdle],
  );

  return {
    renderer,
    sharedCamera,
    sharedArrow,
    hasArrow,
    snapshotCamera,
    rasterZoom,
    handleCameraIdle,
  };
}
