import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { formatTimeGap } from '../../components/sessions/timeGap';
import {
  AppText,
  Card,
  Figure,
  InstrumentText,
  SectionHeading,
} from '../../components/ui';
import { colors, spacing } from '../../constants/theme';
import {
  listLaps,
  selectPersonalBest,
} from '../../controllers/sessionSelectors';
import { findOptimalLap } from '../../engine/comparison';
import { useSessions } from '../../hooks/useSessions';
import { formatLapTime } from '../../utils/format';
import { LAP_COLORS } from './lapColors';

const COLUMN_COLORS = { ...LAP_COLORS, best: colors.green };

function TableRow({ title, cells, variant, label }) {
  return (
    <View accessible role="group" aria-label={label} style={styles.row}>
      <InstrumentText variant={variant} style={styles.title}>
        {title}
      </InstrumentText>
      {Object.entries(COLUMN_COLORS).map(([column, color]) => (
        <InstrumentText
          key={column}
          variant={variant}
          color={color}
          style={styles.cell}
        >
          {cells[column]}
        </InstrumentText>
      ))}
    </View>
  );
}

/** The best sectors of all laps of the layout, beside those of the two laps. */
export function OptimalLap({ lap, referenceLap }) {
  const { t } = useTranslation();
  const { layout } = lap;
  const sessions = useSessions(state => state.sessions);
  const optimalLap = useMemo(
    () => findOptimalLap(listLaps(sessions), layout),
    [sessions, layout],
  );
  if (!optimalLap) {
    return null;
  }
  const bestLap = selectPersonalBest({ sessions }, layout);

  function renderSector(bestMs, index) {
    const number = index + 1;
    const cells = {
      lap: formatLapTime(lap.sectorMs[index]),
      reference: formatLapTime(referenceLap.sectorMs[index]),
      best: formatLapTime(bestMs),
    };
    return (
      <TableRow
        key={number}
        title={number}
        cells={cells}
        variant="captionStrong"
        label={t('compare.optimal.sectorDescription', { number, ...cells })}
      />
    );
  }

  return (
    <>
      <SectionHeading title={t('compare.optimal.title')} />
      <Card>
        <Figure
          label={t('compare.optimal.label')}
          value={formatLapTime(optimalLap.timeMs)}
        />
        <AppText
          variant="captionStrong"
          color={colors.green}
          style={styles.gap}
        >
          {optimalLap.timeMs === bestLap.timeMs
            ? t('compare.optimal.isBestLap')
            : t('sessions.gapToBest', {
                gap: formatTimeGap(optimalLap.timeMs, bestLap.timeMs),
              })}
        </AppText>
        <TableRow
          title={t('compare.optimal.sector')}
          cells={{
            lap: t('compare.lap'),
            reference: t('compare.reference'),
            best: t('compare.best'),
          }}
          variant="label"
        />
        {optimalLap.sectorMs.map(renderSector)}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  gap: { marginBottom: spacing.md },
  row: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
  title: { flex: 3 },
  cell: { flex: 5, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
