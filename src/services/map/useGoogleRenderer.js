import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { GLIDE_DURATION_MS } from '../../components/map/poseTracker';
import { fromGoogleCamera, toGoogleCamera } from './googleCamera';

// Line widths and labels follow the zoom in steps, to keep renders rare.
const ZOOM_STEP = 0.25;

function roundZoom(zoom) {
  return Math.round(zoom / ZOOM_STEP) * ZOOM_STEP;
}

/** Sends the commands of `useCameraControl` to the MapView in `mapRef`. */
export function useGoogleRenderer(initialCamera, viewport) {
  const mapRef = useRef(null);
  const cameraRef = useRef(initialCamera);
  const viewportRef = useRef(viewport);
  const [zoom, setZoom] = useState(roundZoom(initialCamera.zoom));
  // A store, so that a moving arrow renders only its own marker.
  const [arrowStore] = useState(() =>
    createStore(() => ({ arrow: null, isGlide: false })),
  );

  useLayoutEffect(() => {
    viewportRef.current = viewport;
  }, [viewport]);

  const renderer = useMemo(() => {
    function recordCamera(camera) {
      cameraRef.current = camera;
      setZoom(roundZoom(camera.zoom));
    }

    return {
      getCamera: () => cameraRef.current,
      setCamera(camera) {
        recordCamera(camera);
        mapRef.current?.setCamera(toGoogleCamera(camera, viewportRef.current));
      },
      glideCamera(camera) {
        recordCamera(camera);
        mapRef.current?.animateCamera(
          toGoogleCamera(camera, viewportRef.current),
          { duration: GLIDE_DURATION_MS },
        );
      },
      async readNativeCamera() {
        // The call rejects if the map is removed before it answers.
        const camera = await mapRef.current?.getCamera().catch(() => null);
        if (camera) {
          recordCamera(fromGoogleCamera(camera, viewportRef.current));
        }
      },
      setArrow: arrow => arrowStore.setState({ arrow, isGlide: false }),
      glideArrow: arrow => arrowStore.setState({ arrow, isGlide: true }),
    };
  }, [arrowStore]);

  return { renderer, mapRef, arrowStore, zoom };
}
