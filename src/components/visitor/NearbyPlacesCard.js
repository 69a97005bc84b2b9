import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useLiveStore } from '../../hooks/useLiveStore';
import { getCourse, listPlaces, PLACE_CATEGORIES } from '../../visitor/places';
import { PLACE_ICONS } from '../map/placeIcons';
import { Card, InstrumentText, Touchable } from '../ui';
import { useCourseTexts } from './useCourseTexts';

const CATEGORY_ICONS = { ...PLACE_ICONS, entrance: LogIn };

function NearestPlace({ category, position }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getCourseTexts = useCourseTexts();
  const [place] = listPlaces(category, position);
  const texts = position && getCourseTexts(getCourse(position, place));
  const title = t(`visitor.places.categories.${category}`);
  const Icon = CATEGORY_ICONS[category];

  return (
    <Touchable
      aria-label={texts ? `${title}: ${texts.label}, ${place.name}` : title}
      onPress={() => navigation.navigate('Places', { placeId: place.id })}
      style={styles.place}
    >
      <Icon color={colors.lightBlue} size={sizes.icon} />
      <InstrumentText variant="label">{title}</InstrumentText>
      {texts ? (
        <View style={styles.course}>
          <InstrumentText adjustsFontSizeToFit variant="bodyStrong">
            {texts.distance}
          </InstrumentText>
          <InstrumentText adjustsFontSizeToFit variant="label">
            {texts.direction}
          </InstrumentText>
        </View>
      ) : null}
    </Touchable>
  );
}

/** The nearest place of each category, with its distance and bearing. */
export function NearbyPlacesCard() {
  const { drive } = useRuntime();
  const position = useLiveStore(drive.store, state => state.position);
  return (
    <Card style={styles.card}>
      {PLACE_CATEGORIES.map(category => (
        <NearestPlace key={category} category={category} position={position} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: spacing.xs, borderRadius: radii.xl },
  place: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.driveControl,
    paddingVertical: spacing.sm,
  },
  course: { alignItems: 'center', maxWidth: '100%' },
});
