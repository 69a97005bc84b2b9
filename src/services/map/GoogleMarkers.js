import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CIRCUIT_LABEL,
  createLabels,
  getLabelPoint,
  selectLabels,
} from '../../components/map/labels';
import {
  describeLabel,
  MapLabel,
  MarkerDot,
} from '../../components/map/MapLabel';
import { colors } from '../../constants/theme';
import { corners as bundledCorners, toLatLon, track } from '../../track';
import { SymbolMarker, Z_INDEX } from './SymbolMarker';

const MAX_MARKER_COUNT = 4;
const UNUSED_MARKER = {
  ...track.startLine.a,
  id: 'unused',
  color: colors.transparent,
};

const ALL_LABELS = [
  CIRCUIT_LABEL,
  ...createLabels({ corners: bundledCorners, places: track.places }),
];

const LabelMarker = memo(function LabelMarkerView({
  label,
  hasCaption,
  isVisible,
  zoom,
  onPress,
}) {
  const { t } = useTranslation();
  const description = describeLabel(label, t);
  return (
    <SymbolMarker
      accessibilityLabel={description}
      position={toLatLon(getLabelPoint(label, zoom))}
      isVisible={isVisible}
      zIndex={Z_INDEX.label}
      contentKey={[description, hasCaption, label.isSelected].join()}
      onPress={onPress && (() => onPress(label.corner ?? label.place))}
    >
      <MapLabel label={label} hasCaption={hasCaption} />
    </SymbolMarker>
  );
});

/** One marker for each bundled corner and place, shown or not. */
export const GoogleLabels = memo(function GoogleLabelsView({
  corners,
  places,
  selectedPlaceId,
  zoom,
  onCornerPress,
  onPlacePress,
}) {
  const selectionByKey = useMemo(() => {
    const labels = createLabels({ corners, places, selectedPlaceId });
    return new Map(
      selectLabels(labels, zoom).map(entry => [entry.label.key, entry]),
    );
  }, [corners, places, selectedPlaceId, zoom]);
  const pressHandlers = { corner: onCornerPress, place: onPlacePress };

  return ALL_LABELS.map(label => {
    const entry = selectionByKey.get(label.key);
    return entry ? (
      <LabelMarker
        key={label.key}
        {...entry}
        isVisible
        zoom={zoom}
        onPress={pressHandlers[label.type]}
      />
    ) : (
      <LabelMarker key={label.key} label={label} isVisible={false} zoom={0} />
    );
  });
});

export function GoogleMarkerDots({ markers }) {
  return Array.from({ length: MAX_MARKER_COUNT }, (_, index) => {
    const marker = markers?.[index] ?? UNUSED_MARKER;
    return (
      <SymbolMarker
        key={index}
        position={marker}
        isVisible={marker !== UNUSED_MARKER}
        zIndex={Z_INDEX.marker}
        contentKey={[marker.color, marker.label].join()}
      >
        <MarkerDot marker={marker} />
      </SymbolMarker>
    );
  });
}
