import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartHeader } from '../../components/charts/ChartHeader';
import { DistanceChart } from '../../components/charts/DistanceChart';
import { getDeltaColor } from '../../components/compare/deltaColor';
import { formatTimeGap } from '../../components/sessions/timeGap';
import { AppText } from '../../components/ui';
import { colors } from '../../constants/theme';
import { LAYOUTS } from '../../engine/layouts';
import { useFormat } from '../../hooks/useFormat';
import { getSectionAt } from '../../track';
import { formatDelta, MISSING_VALUE } from '../../utils/format';
import { MS_PER_SECOND } from '../../utils/units';
import { LAP_COLORS } from './lapColors';

const DELTA_CHART_HEIGHT = 120;
const SPEED_CHART_HEIGHT = 170;

function createSeries(points, convertSpeed) {
  const listValues = getValue =>
    points.map(point => ({
      distanceM: point.progressM,
      value: getValue(point),
    }));
  const listSpeeds = field =>
    listValues(point =>
      point[field] === null ? null : convertSpeed(point[field]),
    );
  const deltas = listValues(point =>
    point.isMeasured ? point.deltaMs / MS_PER_SECOND : null,
  );
  return {
    delta: [
      { id: 'delta', color: colors.amber, isFilled: true, points: deltas },
    ],
    speed: [
      {
        id: 'reference',
        color: LAP_COLORS.reference,
        points: listSpeeds('referenceSpeedKmh'),
      },
      { id: 'lap', color: LAP_COLORS.lap, points: listSpeeds('speedKmh') },
    ],
  };
}

function describeDelta(profile, reference, cursor) {
  if (!cursor) {
    return {
      text: formatTimeGap(profile.timeMs, reference.timeMs),
      color: getDeltaColor(profile.timeMs - reference.timeMs),
    };
  }
  return cursor.isMeasured
    ? {
        text: formatDelta(cursor.deltaMs),
        color: getDeltaColor(cursor.deltaMs),
      }
    : { text: MISSING_VALUE, color: colors.textSecondary };
}

export function ComparisonCharts({
  profile,
  reference,
  points,
  cursor,
  onCursorChange,
}) {
  const { t } = useTranslation();
  const { convertSpeed, formatDistance, formatSpeed, speedUnit } = useFormat();
  const series = useMemo(
    () => createSeries(points, convertSpeed),
    [points, convertSpeed],
  );
  const { startDistM, lengthM } = LAYOUTS[profile.layout];
  const sharedProps = {
    startDistM,
    lengthM,
    cursorM: cursor?.progressM,
    onCursorChange,
  };
  const position =
    cursor &&
    `${getSectionAt(cursor.distM).name} · ${formatDistance(cursor.progressM)}`;
  const deltaPosition = position ?? t('compare.charts.atFinish');
  const delta = describeDelta(profile, reference, cursor);
  const speeds = {
    lap: formatSpeed(cursor?.speedKmh),
    reference: formatSpeed(cursor?.referenceSpeedKmh),
  };
  return (
    <>
      <ChartHeader title={t('compare.charts.delta')} detail={deltaPosition}>
        <AppText testID="compare-delta" variant="figure" color={delta.color}>
          {delta.text}
        </AppText>
      </ChartHeader>
      <DistanceChart
        {...sharedProps}
        series={series.delta}
        height={DELTA_CHART_HEIGHT}
        label={t('compare.charts.deltaDescription')}
        valueText={`${deltaPosition}: ${delta.text}`}
      />
      <ChartHeader
        title={t('compare.charts.speed', { unit: speedUnit })}
        detail={position ?? t('compare.charts.hint')}
      >
        {cursor ? (
          <>
            <AppText variant="figureSmall" color={LAP_COLORS.lap}>
              {speeds.lap}
            </AppText>
            <AppText variant="figureSmall" color={LAP_COLORS.reference}>
              {speeds.reference}
            </AppText>
          </>
        ) : null}
      </ChartHeader>
      <DistanceChart
        {...sharedProps}
        series={series.speed}
        height={SPEED_CHART_HEIGHT}
        label={t('compare.charts.speedDescription')}
        valueText={
          cursor
            ? t('compare.valuePair', { label: position, ...speeds })
            : undefined
        }
      />
    </>
  );
}
