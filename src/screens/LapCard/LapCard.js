import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { SvgTrackMap } from '../../components/map/SvgTrackMap';
import { selectLapFixes } from '../../components/sessions/traceFixes';
import { useSpeedTrace } from '../../components/sessions/useSpeedTrace';
import { AppText } from '../../components/ui';
import { colors, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { formatLapTime } from '../../utils/format';

/** In points: a third of the shared picture's size in pixels. */
export const CARD_SIZE = { width: 360, height: 640 };

// The picture has a fixed layout, whatever the phone's text size.
function CardText(props) {
  return <AppText allowFontScaling={false} numberOfLines={1} {...props} />;
}

function CardFigure({ label, value, variant, style }) {
  return (
    <View accessible style={style}>
      <CardText variant="label">{label}</CardText>
      <CardText variant={variant}>{value}</CardText>
    </View>
  );
}

export function LapCard({ ref, session, lap, fixes }) {
  const { t } = useTranslation();
  const { formatDate, formatSpeed, speedUnit } = useFormat();
  const { startedAtMs, timeMs } = lap;
  const lapFixes = useMemo(() => selectLapFixes(lap, fixes), [lap, fixes]);
  const { trace } = useSpeedTrace(lapFixes);

  return (
    <View ref={ref} collapsable={false} style={styles.card}>
      <View style={styles.section}>
        <CardText variant="caption">
          {`${t('transfer.lapCard.circuit')} · ${formatDate(startedAtMs)}`}
        </CardText>
        <CardText variant="heading" numberOfLines={2}>
          {session.name}
        </CardText>
      </View>
      <SvgTrackMap
        trace={trace}
        accessibilityLabel={t('sessions.trace.map')}
        style={styles.map}
      />
      <View style={styles.section}>
        <CardFigure
          label={t(`common.layouts.${lap.layout}`)}
          value={formatLapTime(timeMs)}
          variant="figureLarge"
        />
        {lap.valid ? null : (
          <CardText variant="captionStrong" color={colors.amber}>
            {t(`sessions.invalid.${lap.invalidReason}`)}
          </CardText>
        )}
      </View>
      <View style={[styles.section, styles.row]}>
        {lap.sectorMs.map((sectorMs, index) => (
          <CardFigure
            key={index}
            label={t('transfer.lapCard.sector', { number: index + 1 })}
            value={formatLapTime(sectorMs)}
            variant="captionStrong"
          />
        ))}
      </View>
      <View style={[styles.section, styles.row, styles.footer]}>
        <CardFigure
          label={`${t('sessions.topSpeed')}, ${speedUnit}`}
          value={formatSpeed(lap.topSpeedKmh)}
          variant="figure"
          style={styles.topSpeed}
        />
        <CardText variant="heading" color={colors.lightBlue}>
          {t('transfer.lapCard.appName')}
        </CardText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...CARD_SIZE,
    gap: spacing.md,
    paddingVertical: spacing.xxl,
    backgroundColor: colors.panel,
  },
  section: { marginHorizontal: spacing.xl },
  map: { flex: 1, marginHorizontal: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  topSpeed: { flex: 1 },
});
