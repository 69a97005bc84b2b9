import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ui';
import { useCourseTexts } from '../../components/visitor/useCourseTexts';
import { colors, spacing } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useLiveStore } from '../../hooks/useLiveStore';
import { getCourse } from '../../visitor/places';
import { BearingArrow } from './BearingArrow';

const BORDER_WIDTH = 2;

export function PlaceRow({ place, isSelected, onPress }) {
  const { drive } = useRuntime();
  const getCourseTexts = useCourseTexts();
  const position = useLiveStore(drive.store, state => state.position);
  const course = position && getCourse(position, place);
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={place.name}
      description={course && getCourseTexts(course).label}
      trailing={
        <View>
          {course ? <BearingArrow bearingDeg={course.bearingDeg} /> : null}
        </View>
      }
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.sm,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.lightBlue },
});
