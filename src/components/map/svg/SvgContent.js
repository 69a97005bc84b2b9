import { useMemo } from 'react';
import { useStore } from 'zustand';
import { createLabels, selectLabels } from '../labels';
import { splitTrace } from './chunks';
import { createLayers } from './layers';
import {
  ArrowOverlay,
  getCaptionAlign,
  LabelOverlay,
  MarkerOverlay,
} from './overlays';
import { isCovered } from './snapshot';
import { TileLayer } from './TileLayer';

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

/** The tiles, labels, markers and arrow around the camera's last snapshot. */
export function SvgContent({ store, sharedCamera, sharedArrow, ...props }) {
  const { viewport, markers, onCornerPress, onPlacePress } = props;
  const { hasArrow, snapshotCamera, rasterZoom } = useStore(store);
  const snapshot = useMemo(
    () => ({ camera: snapshotCamera, viewport }),
    [snapshotCamera, viewport],
  );
  const layers = useLayers(props, rasterZoom);
  const labels = useLabels(props, snapshot);

  return (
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
}
