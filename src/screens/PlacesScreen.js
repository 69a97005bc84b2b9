import { useMemo, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { TrackMap } from '../components/map/TrackMap';
import { AppText, Button, Screen, SegmentedControl } from '../components/ui';
import { radii, spacing } from '../constants/theme';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useRuntime } from '../contexts/RuntimeContext';
import { useIsScreenActive } from '../hooks/useIsScreenActive';
import { useLiveStore } from '../hooks/useLiveStore';
import { useOpenUrl } from '../hooks/useOpenUrl';
import { track } from '../track';
import {
  buildMapsUrl,
  getPlaceCategory,
  listPlaces,
  PLACE_CATEGORIES,
} from '../visitor/places';
import { PlaceRow } from './Places/PlaceRow';

function findPlaceOrEntrance(placeId) {
  return (
    track.places.find(place => place.id === placeId) ??
    listPlaces('entrance', null)[0]
  );
}

export function PlacesScreen({ route }) {
  const { t } = useTranslation();
  const { drive } = useRuntime();
  const openUrl = useOpenUrl();
  const isActive = useIsScreenActive();
  const isLandscape = useIsLandscape();
  const [selectedPlace, setSelectedPlace] = useState(() =>
    findPlaceOrEntrance(route.params?.placeId),
  );
  const category = getPlaceCategory(selectedPlace);
  const hasPosition = useLiveStore(
    drive.store,
    state => state.position !== null,
  );
  // Sorted once for each category, so that rows do not move under the thumb.
  const places = useMemo(
    () =>
      listPlaces(
        category,
        hasPosition ? drive.store.getState().position : null,
      ),
    [category, drive, hasPosition],
  );

  function selectCategory(nextCategory) {
    const { position } = drive.store.getState();
    setSelectedPlace(listPlaces(nextCategory, position)[0]);
  }

  return (
    <Screen hasBackButton scrollable={false} title={t('visitor.places.title')}>
      <View style={[styles.body, isLandscape && styles.landscapeBody]}>
        <TrackMap
          interactive
          accessibilityLabel={t('visitor.places.mapLabel', {
            name: selectedPlace.name,
          })}
          isActive={isActive}
          getPose={drive.getPose}
          places={places}
          onPlacePress={setSelectedPlace}
          selectedPlaceId={selectedPlace.id}
          style={styles.map}
        />
        <View style={styles.panel}>
          <ScrollView contentContainerStyle={styles.list}>
            <SegmentedControl
              label={t('visitor.places.category')}
              options={PLACE_CATEGORIES.map(value => ({
                value,
                label: t(`visitor.places.categories.${value}`),
              }))}
              value={category}
              onChange={selectCategory}
            />
            <View
              role="radiogroup"
              aria-label={t('visitor.places.title')}
              style={styles.list}
            >
              {places.map(place => (
                <PlaceRow
                  key={place.id}
                  place={place}
                  isSelected={place.id === selectedPlace.id}
                  onPress={() => setSelectedPlace(place)}
                />
              ))}
            </View>
            <AppText variant="label" style={styles.note}>
              {t(`visitor.places.${hasPosition ? 'note' : 'noPosition'}`)}
            </AppText>
          </ScrollView>
          <Button
            icon={Navigation}
            title={t('visitor.places.directions', { name: selectedPlace.name })}
            onPress={() => openUrl(buildMapsUrl(selectedPlace, Platform.OS))}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.md,
  },
  landscapeBody: { flexDirection: 'row' },
  map: { flex: 2, overflow: 'hidden', borderRadius: radii.xl },
  panel: { flex: 3, gap: spacing.sm },
  list: { gap: spacing.sm },
  note: { paddingHorizontal: spacing.sm },
});
