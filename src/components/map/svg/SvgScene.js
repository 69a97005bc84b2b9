import { useMemo, useState } from 'react';
import { getInitialCamera } from '../framing';
import { createLabels, selectLabels } from '../labels';
import { useCameraControl } from '../useCameraControl';
import { splitTrace } from './chunks';
import { createLayers } from './layers';
import { MapGestures } from './MapGestures';
import {
  ArrowOverlay,
  getCaptionAlign,
  LabelOverlay,
  MarkerOverlay,
} from './overlays';
import { isCovered } from './snapshot';
import { TileLayer } from './TileLayer';
import { useSvgRenderer } from './useSvgRenderer';

function useLayers({ trace, showRacingLine }, rasterZoom) {
  const traceChunks = useMemo(() => splitTrace(trace ?? []), [trace]);
  return useMemo(
    () => createLayers(rasterZoom, { showRacingLine, traceChunks }),
    [rasterZoom, showRacingLine, traceChunks],
  );
}

function useLabels({ corners, places, selectedPlaceId }, snapshot) {
  const labels = useMemo(
    () => createLabels({ corners, places, selectedPlaceId }),
    [corners, places, selectedPlaceId],
  );
  return useMemo(() => {
    const nearbyLabels = labels.filter(label => isCovered(snapshot, label));
    return selectLabels(nearbyLabels, snapshot.camera.zoom);
  }, [labels, snapshot]);
}

export function SvgScene(props) {
  const { viewport, markers, interactive } = props;
  const { onCornerPress, onPlacePress } = props;
  const [initialCamera] = useState(() => getInitialCamera(props));
  const {
    renderer,
    sharedCamera,
    sharedArrow,
    hasArrow,
    snapshotCamera,
    rasterZoom,
    handleCameraIdle,
  } = useSvgRenderer(initialCamera, viewport);
  const handleGestureStart = useCameraControl(renderer, props);

  const snapshot = useMemo(
    () => ({ camera: snapshotCamera, viewport }),
    [snapshotCamera, viewport],
  );
  const layers = useLayers(props, rasterZoom);
  const labels = useLabels(props, snapshot);

  const content = (
    <>
      {/* The key replaces the tiles and their transform in the same commit. */}
      <TileLayer
        key={rasterZoom}
        sharedCamera={sharedCamera}
        layers={layers}
        rasterZoom={rasterZoom}
        snapshot={snapshot}
      />
      {labels.map(({ label, hasCaption }) => (
        <LabelOverlay
          key={label.key}
          sharedCamera={sharedCamera}
          label={label}
          hasCaption={hasCaption}
          captionAlign={
            hasCaption ? getCaptionAlign(snapshot, label) : undefined
          }
          onCornerPress={onCornerPress}
          onPlacePress={onPlacePress}
        />
      ))}
      {markers?.map(marker => (
        <MarkerOverlay
          key={marker.id}
          sharedCamera={sharedCamera}
          snapshot={snapshot}
          marker={marker}
        />
      ))}
      {hasArrow ? (
        <ArrowOverlay sharedCamera={sharedCamera} sharedArrow={sharedArrow} />
      ) : null}
    </>
  );

  return interactive ? (
    <MapGestures
      sharedCamera={sharedCamera}
      onStart={handleGestureStart}
      onIdle={handleCameraIdle}
    >
      {content}
    </MapGestures>
  ) : (
    content
  );
}
