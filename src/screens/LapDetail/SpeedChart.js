import { useMemo } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { ChartHeader } from '../../components/charts/ChartHeader';
import { getValueAt } from '../../components/charts/chartLayout';
import { DistanceChart } from '../../components/charts/DistanceChart';
import { AppText } from '../../components/ui';
import { colors } from '../../constants/theme';
import { LAYOUTS } from '../../engine/layouts';
import { useFormat } from '../../hooks/useFormat';
import { getSectionAt } from '../../track';
import { MISSING_VALUE } from '../../utils/format';
import { listSpeedPoints } from './speedPoints';

const CHART_HEIGHT = 160;

export function SpeedChart({ lap, fixes, cursorM, onCursorChange }) {
  const { t } = useTranslation();
  const { convertSpeed, formatDistance, speedUnit } = useFormat();
  const { startDistM, lengthM } = LAYOUTS[lap.layout];
  const series = useMemo(() => {
    const points = listSpeedPoints(lap, fixes).map(
      ({ distanceM, speedKmh }) => ({
        distanceM,
        value: speedKmh === null ? null : convertSpeed(speedKmh),
      }),
    );
    return [{ id: 'speed', color: colors.lightBlue, isFilled: true, points }];
  }, [lap, fixes, convertSpeed]);

  function describeCursor() {
    if (cursorM === null) {
      return {
        title: `${t('sessions.trace.speed')}, ${speedUnit}`,
        detail: t('sessions.trace.hint'),
        speed: '',
      };
    }
    const value = getValueAt(series[0].points, cursorM);
    return {
      title: getSectionAt(startDistM + cursorM).name,
      detail: formatDistance(cursorM),
      speed:
        value === null ? MISSING_VALUE : `${Math.round(value)} ${speedUnit}`,
    };
  }

  const { title, detail, speed } = describeCursor();
  return (
    <View>
      <ChartHeader title={title} detail={detail}>
        <AppText variant="figureSmall">{speed}</AppText>
      </ChartHeader>
      <DistanceChart
        series={series}
        lengthM={lengthM}
        startDistM={startDistM}
        height={CHART_HEIGHT}
        cursorM={cursorM}
        onCursorChange={onCursorChange}
        label={t('sessions.trace.chart')}
        valueText={`${title} ${speed}`}
      />
    </View>
  );
}
