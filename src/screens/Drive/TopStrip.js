import { StyleSheet, View } from 'react-native';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { Card, Chip, InstrumentText } from '../../components/ui';
import { colors, radii, spacing } from '../../constants/theme';
import {
  selectHasPosition,
  selectIsOnCircuit,
} from '../../controllers/driveSelectors';
import { useFormat } from '../../hooks/useFormat';
import { useSessions } from '../../hooks/useSessions';
import { useSetting } from '../../hooks/useSetting';
import { getSectionAt } from '../../track';
import { LapTimes } from './LapTimes';
import { useDriveState } from './useDriveState';

// Fits three digits, so that the lap time stays in position.
const SPEED_WIDTH = 112;
// In a narrower strip, a large speed would cut off the lap time.
const MIN_WIDTH_FOR_LARGE_SPEED = 340;

function Speed({ variant }) {
  const { formatSpeed } = useFormat();
  const speedText = useDriveState(state => formatSpeed(state.speedKmh));
  return (
    <InstrumentText testID="speed" variant={variant} allowFontScaling={false}>
      {speedText}
    </InstrumentText>
  );
}

function selectSectionName({ distM }) {
  return distM === null ? null : getSectionAt(distM).name;
}

function SectionName() {
  const { t } = useTranslation();
  const name = useDriveState(selectSectionName);
  return name ? (
    <View accessible style={styles.section}>
      <InstrumentText variant="label">
        {t('drive.strip.section')}
      </InstrumentText>
      <InstrumentText variant="figureSmall" numberOfLines={2}>
        {name}
      </InstrumentText>
    </View>
  ) : null;
}

/** The mode off the circuit; on it, the lap times or else the section. */
function StripDetail() {
  const { t } = useTranslation();
  const isOnCircuit = useDriveState(selectIsOnCircuit);
  const laps = useSessions(state => state.activeSession?.laps);
  const areTimesShown = useSetting('lapTimes') === 'shown';

  if (!isOnCircuit) {
    return (
      <Chip
        label={t('drive.chips.navigationMode')}
        icon={Compass}
        color={colors.lightBlue}
        style={styles.modeChip}
      />
    );
  }
  return laps && areTimesShown ? <LapTimes laps={laps} /> : <SectionName />;
}

export function TopStrip({ width, isCompact }) {
  const { t } = useTranslation();
  const { speedUnit } = useFormat();
  const hasPosition = useDriveState(selectHasPosition);
  const isSpeedLarge = width >= MIN_WIDTH_FOR_LARGE_SPEED;

  if (!hasPosition) {
    return null;
  }
  return (
    <Card style={[styles.strip, isCompact && styles.compactStrip]}>
      <View accessible style={isSpeedLarge && styles.largeSpeed}>
        <InstrumentText variant="label">
          {t('drive.strip.speed', { unit: speedUnit })}
        </InstrumentText>
        <Speed variant={isSpeedLarge ? 'figureLarge' : 'figure'} />
      </View>
      <StripDetail />
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.lg, borderRadius: radii.xl },
  compactStrip: { gap: spacing.sm, paddingVertical: spacing.sm },
  modeChip: { flexShrink: 1, alignSelf: 'center', marginLeft: 'auto' },
  largeSpeed: { minWidth: SPEED_WIDTH },
  section: { flex: 1, gap: spacing.sm },
});
