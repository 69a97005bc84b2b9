import { useCallback, useMemo, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore } from 'zustand/vanilla';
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
  // A store, so that a new snapshot does not render the gesture handlers.
  const [store] = useState(() =>
    createStore(() => ({
      hasArrow: false,
      snapshotCamera: initialCamera,
      rasterZoom: initialCamera.zoom,
    })),
  );

  const handleCameraMove = useCallback(
    camera =>
      store.setState(({ rasterZoom }) => ({
        snapshotCamera: camera,
        rasterZoom: chooseRasterZoom(rasterZoom, camera.zoom),
      })),
    [store],
  );

  const handleCameraIdle = useCallback(
    camera =>
      store.setState({ snapshotCamera: camera, rasterZoom: camera.zoom }),
    [store],
  );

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
        store.setState({ hasArrow: arrow !== null });
      },
      glideArrow: arrow => sharedArrow.set(withTiming(arrow, GLIDE_TIMING)),
    }),
    [store, sharedCamera, sharedArrow, reportedCamera, handleCameraIdle],
  );

  return { renderer, store, sharedCamera, sharedArrow, handleCameraIdle };
}
