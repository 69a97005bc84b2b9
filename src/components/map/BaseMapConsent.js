import { ScrollView, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { AppText, Button } from '../ui';

const MAX_PARKED_SPEED_KMH = 5;

/** True before the first fix, or when standing away from the circuit. */
function isSafeToAsk({ mode, position, speedKmh }) {
  const isStanding = speedKmh !== null && speedKmh <= MAX_PARKED_SPEED_KMH;
  return mode === 'navigation' && (position === null || isStanding);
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
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    borderRadius: radii.xl,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: spacing.lg },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  answer: { flexGrow: 1, minHeight: sizes.touchTarget },
});
