import { useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Marker } from 'react-native-maps';
import { useStore } from 'zustand';
import arrowImage from '../../assets/images/position-arrow.png';
import { ArrowIcon } from '../../components/map/ArrowIcon';
import { GLIDE_DURATION_MS } from '../../components/map/poseTracker';
import { mapSizes } from '../../constants/mapTheme';
import { toLatLon, track } from '../../track';
import { toCoordinate, wrapHeading } from './googleCamera';
import { CENTER_ANCHOR, Z_INDEX } from './SymbolMarker';

const INITIAL_COORDINATE = toCoordinate(track.startLine.a);

export function GoogleArrow({ arrowStore }) {
  const { t } = useTranslation();
  const markerRef = useRef(null);
  const { arrow, isGlide } = useStore(arrowStore);
  // On iOS the library loads marker images through the removed legacy bridge.
  const canLoadImage = Platform.OS === 'android';

  // Commands move the marker: a new `coordinate` prop would cut a glide short.
  useEffect(() => {
    if (!arrow) {
      return;
    }
    const coordinate = toCoordinate(toLatLon(arrow));
    if (isGlide) {
      markerRef.current.animateMarkerToCoordinate(
        coordinate,
        GLIDE_DURATION_MS,
      );
    } else {
      markerRef.current.setCoordinates(coordinate);
    }
  }, [arrow, isGlide]);

  return (
    <Marker
      ref={markerRef}
      flat
      testID="position-arrow"
      accessibilityLabel={t('map.position')}
      coordinate={INITIAL_COORDINATE}
      rotation={wrapHeading(arrow?.headingDeg ?? 0)}
      anchor={CENTER_ANCHOR}
      opacity={arrow ? 1 : 0}
      zIndex={Z_INDEX.arrow}
      tappable={false}
      image={canLoadImage ? arrowImage : undefined}
      tracksViewChanges={!canLoadImage}
    >
      {canLoadImage ? null : (
        <View collapsable={false} style={styles.icon}>
          <ArrowIcon />
        </View>
      )}
    </Marker>
  );
}

const styles = StyleSheet.create({
  icon: { width: mapSizes.arrow, height: mapSizes.arrow },
});
