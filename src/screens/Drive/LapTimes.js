import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { LiveDelta } from '../../components/compare/LiveDelta';
import { InstrumentText, PolledText } from '../../components/ui';
import { colors, fonts } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { findBestLap } from '../../controllers/sessionSelectors';
import { formatLapTime } from '../../utils/format';
import { useDriveState } from './useDriveState';

const FRACTION_DIGITS = 1;
const FINISHED_TIME_WIDTH = 56;

function RunningTime({ color }) {
  const { drive } = useRuntime();
  const readTime = useCallback(
    () => formatLapTime(drive.getLapElapsedMs() ?? 0, FRACTION_DIGITS),
    [drive],
  );
  return (
    <PolledText
      ellipsizeMode="clip"
      testID="running-lap-time"
      variant="figure"
      color={color}
      readValue={readTime}
    />
  );
}

function FinishedTime({ label, lap, testID }) {
  const isInvalid = lap?.valid === false;
  return (
    <View accessible>
      <InstrumentText variant="label">{label}</InstrumentText>
      <InstrumentText
        testID={testID}
        variant="bodyStrong"
        allowFontScaling={false}
        style={[styles.finishedTime, isInvalid && styles.invalidTime]}
      >
        {formatLapTime(lap?.timeMs, FRACTION_DIGITS)}
      </InstrumentText>
    </View>
  );
}

/** The running lap, and the last and best of `laps` in the same layout. */
export function LapTimes({ laps }) {
  const { t } = useTranslation();
  const runningLayout = useDriveState(state => state.runningLap?.layout);
  const layout = runningLayout ?? laps[laps.length - 1]?.layout;
  const layoutLaps = laps.filter(lap => lap.layout === layout);
  const lastLap = layoutLaps[layoutLaps.length - 1];

  return (
    <>
      <View style={styles.running}>
        <View accessible>
          <InstrumentText variant="label">
            {runningLayout
              ? t(`drive.strip.lap.${runningLayout}`, {
                  number: laps.length + 1,
                })
              : t('drive.strip.outLap')}
          </InstrumentText>
          <RunningTime color={runningLayout ? colors.text : colors.textFaded} />
        </View>
        <LiveDelta />
      </View>
      <View style={styles.finished}>
        <FinishedTime
          testID="last-lap-time"
          label={t(
            lastLap?.valid === false
              ? 'drive.strip.invalid'
              : 'drive.strip.last',
          )}
          lap={lastLap}
        />
        <FinishedTime
          testID="best-lap-time"
          label={t('drive.strip.best')}
          lap={findBestLap(laps, layout)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  running: { flex: 1 },
  finished: { minWidth: FINISHED_TIME_WIDTH },
  finishedTime: { fontFamily: fonts.extraBold, fontVariant: ['tabular-nums'] },
  invalidTime: { color: colors.amber },
});
