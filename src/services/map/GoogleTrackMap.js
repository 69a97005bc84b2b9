import { useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { getInitialCamera } from '../../components/map/framing';
import { MapFrame } from '../../components/map/MapFrame';
import { useCameraControl } from '../../components/map/useCameraControl';
import { DARK_STYLE } from './darkStyle';
import { GoogleArrow } from './GoogleArrow';
import { toGoogleCamera } from './googleCamera';
import { GoogleLines } from './GoogleLines';
import { GoogleLabels, GoogleMarkerDots } from './GoogleMarkers';
import { useGoogleRenderer } from './useGoogleRenderer';

// Android discards commands before the map is ready, and reports it as loaded
// only once the camera has come to rest.
const LOADING_PROPS = { camera: 'free', isActive: false };

function GoogleScene(props) {
  const { viewport, interactive, onLoad } = props;
  const [isLoaded, setIsLoaded] = useState(false);
  const [initialCamera] = useState(() => getInitialCamera(props));
  const [initialGoogleCamera] = useState(() =>
    toGoogleCamera(initialCamera, viewport),
  );
  const { renderer, mapRef, arrowStore, zoom } = useGoogleRenderer(
    initialCamera,
    viewport,
  );
  const handleGestureStart = useCameraControl(
    renderer,
    isLoaded ? props : { ...props, ...LOADING_PROPS },
  );

  // iOS sends this event each time it finishes rendering tiles.
  function handleMapLoaded() {
    if (!isLoaded) {
      setIsLoaded(true);
      onLoad?.();
    }
  }

  function handleMoveStart(region, { isGesture }) {
    if (isGesture) {
      handleGestureStart();
    }
  }

  function handleMoveEnd(region, { isGesture }) {
    if (isGesture) {
      renderer.readNativeCamera();
    }
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={DARK_STYLE}
      initialCamera={initialGoogleCamera}
      mapPadding={viewport.padding}
      paddingAdjustmentBehavior="never"
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={interactive}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      showsBuildings={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapLoaded={handleMapLoaded}
      onRegionChangeStart={handleMoveStart}
      onRegionChangeComplete={handleMoveEnd}
    >
      {/* Removing a child can crash Android: these hide, and never unmount. */}
      <GoogleLines
        zoom={zoom}
        showRacingLine={props.showRacingLine}
        trace={props.trace}
      />
      <GoogleLabels
        zoom={zoom}
        corners={props.corners}
        places={props.places}
        selectedPlaceId={props.selectedPlaceId}
        onCornerPress={props.onCornerPress}
        onPlacePress={props.onPlacePress}
      />
      <GoogleMarkerDots markers={props.markers} />
      <GoogleArrow arrowStore={arrowStore} />
    </MapView>
  );
}

/** TrackMap's props on Google's map. `onLoad` reports its first full drawing. */
export function GoogleTrackMap(props) {
  return <MapFrame testID="base-map" {...props} Scene={GoogleScene} />;
}
