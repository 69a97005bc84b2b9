import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import {
  selectHasPosition,
  selectIsMoving,
  selectIsOnCircuit,
} from '../../controllers/driveSelectors';
import { AppText, Button } from '../ui';

/** True before the first fix, or when standing away from the circuit. */
function isSafeToAsk(state) {
  const isStanding = state.speedKmh !== null && !selectIsMoving(state);
  return !selectIsOnCircuit(state) && (isStanding || !selectHasPosition(state));
}

/** Asks whether to load Google's map, inside the map's `padding`. */
export function BaseMapConsent({ padding }) {
  const { t } = useTranslation();
  const { drive, settings } = useRuntime();
  if (!useStore(drive.store, isSafeToAsk)) {
    return null;
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.area, padding]}>
      <ScrollView style={styles.card} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="bodyStrong">
          {t('map.baseMap.question')}
        </AppText>
        <AppText variant="caption">
          {t('map.baseMap.disclosure')} {t('map.baseMap.changeLater')}
        </AppText>
        <View style={styles.answers}>
          <Button
            title={t('map.baseMap.decline')}
            variant="secondary"
            style={styles.answer}
            onPress={() => settings.update({ baseMapConsent: false })}
          />
          <Button
            title={t('map.baseMap.accept')}
            variant="secondary"
            style={styles.answer}
            onPress={() => settings.update({ baseMapConsent: true })}
          />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingTop: spacing.sm,
    // Leaves the data credit uncovered.
    paddingBottom: spacing.xl,
    pointerEvents: 'box-none',
  },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    borderRadius: radii.xl,
    backgroundColor: colors.card,
  },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  answer: { flexGrow: 1, minHeight: sizes.touchTarget },
});
