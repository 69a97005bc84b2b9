import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { mapColors, mapSizes } from '../../constants/mapTheme';
import { colors, fonts, gradeColors, radii } from '../../constants/theme';
import { AppText } from '../ui';
import { MapSymbol } from './MapSymbol';
import { PLACE_ICONS } from './placeIcons';

/** Returns a label's text for screen readers. */
export function describeLabel({ corner, place }, t) {
  if (corner) {
    const { direction, severity, name } = corner;
    return t(`map.corner.${direction}`, { severity, name });
  }
  return place
    ? t(`map.place.${place.kind}`, { name: place.name })
    : t('map.circuitName');
}

function CornerPill({ label, onPress }) {
  const { t } = useTranslation();
  const { direction, severity } = label.corner;
  return (
    <MapSymbol
      testID={`map-${label.key}`}
      label={describeLabel(label, t)}
      onPress={onPress && (() => onPress(label.corner))}
    >
      <View style={[styles.pill, { backgroundColor: gradeColors[severity] }]}>
        <AppText
          variant="captionStrong"
          color={colors.textOnGrade}
          allowFontScaling={false}
          style={styles.pillText}
        >
          {t(`map.cornerPill.${direction}`, { severity })}
        </AppText>
      </View>
    </MapSymbol>
  );
}

function PlacePin({ label, hasCaption, captionAlign, onPress }) {
  const { t } = useTranslation();
  const { place, isSelected } = label;
  const Icon = PLACE_ICONS[place.kind];
  return (
    <MapSymbol
      testID={`map-${label.key}`}
      caption={hasCaption ? place.name : undefined}
      captionAlign={captionAlign}
      label={describeLabel(label, t)}
      onPress={onPress && (() => onPress(place))}
    >
      <View style={[styles.pin, isSelected && styles.selectedPin]}>
        <Icon color={colors.text} size={mapSizes.placeIcon} />
      </View>
    </MapSymbol>
  );
}

/** Draws one label of `selectLabels`. */
export const MapLabel = memo(function MapLabelView({
  label,
  hasCaption,
  captionAlign,
  onCornerPress,
  onPlacePress,
}) {
  const { t } = useTranslation();
  switch (label.type) {
    case 'corner':
      return <CornerPill label={label} onPress={onCornerPress} />;
    case 'place':
      return (
        <PlacePin
          label={label}
          hasCaption={hasCaption}
          captionAlign={captionAlign}
          onPress={onPlacePress}
        />
      );
    default:
      return <MapSymbol caption={t('map.circuitName')} />;
  }
});

export function MarkerDot({ marker, captionAlign }) {
  return (
    <MapSymbol
      testID={`map-marker-${marker.id}`}
      caption={marker.label}
      captionAlign={captionAlign}
    >
      <View style={[styles.dot, { backgroundColor: marker.color }]} />
    </MapSymbol>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: mapSizes.cornerPillWidth,
    height: mapSizes.cornerPillHeight,
    borderRadius: radii.pill,
  },
  pillText: { fontFamily: fonts.extraBold },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    width: mapSizes.placePin,
    height: mapSizes.placePin,
    borderRadius: radii.pill,
    backgroundColor: mapColors.mainRoad,
  },
  selectedPin: { backgroundColor: colors.blue },
  dot: {
    width: mapSizes.markerDot,
    height: mapSizes.markerDot,
    borderWidth: mapSizes.markerBorder,
    borderRadius: radii.pill,
    borderColor: mapColors.ground,
  },
});
