import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { getPlaceholderKey } from '../../components/trackInfo/FeedPlaceholder';
import { SourceNote } from '../../components/trackInfo/SourceNote';
import { STATE_COLORS } from '../../components/trackInfo/stateColors';
import { useTrackStatus } from '../../components/trackInfo/useTrackStatus';
import { AppText, Card, Touchable } from '../../components/ui';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useCircuitDates } from '../../hooks/useCircuitDates';
import { useFeed } from '../../hooks/useFeed';
import {
  formatBerlinTime,
  isDeviceOnBerlinTime,
} from '../../trackInfo/berlinTime';
import { ColorDot } from './ColorDot';
import { UpcomingDays } from './UpcomingDays';

function TimetableNote({ feed, nowMs }) {
  const { t } = useTranslation();
  const { formatInlineTime } = useCircuitDates(nowMs);
  if (feed.data === null) {
    return feed.errorCode ? (
      <AppText variant="caption">
        {t(getPlaceholderKey(feed.errorCode))}
      </AppText>
    ) : null;
  }
  return (
    <View>
      <AppText variant="label">
        {t('trackInfo.status.asOf', { time: formatInlineTime(feed.fetchedAt) })}
      </AppText>
      {isDeviceOnBerlinTime(nowMs) ? null : (
        <AppText variant="label">{t('trackInfo.status.timeZone')}</AppText>
      )}
    </View>
  );
}

export function StatusCard({ nowMs }) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useCircuitDates(nowMs);
  const feed = useFeed('timetable');
  const { state, headline, message, opensAt, closesAt } = useTrackStatus(nowMs);
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.overline}>
          <ColorDot color={STATE_COLORS[state]} />
          <AppText variant="captionStrong" style={styles.overlineText}>
            {t('trackInfo.status.title')}
          </AppText>
        </View>
        <AppText
          variant="title"
          color={state === 'unknown' ? colors.grey : colors.text}
        >
          {headline}
        </AppText>
        {state === 'restricted' ? (
          <AppText variant="bodyStrong" color={colors.amber}>
            {t('trackInfo.status.combinedLayout', {
              time: formatBerlinTime(closesAt),
            })}
          </AppText>
        ) : null}
        {opensAt ? (
          <AppText variant="bodyStrong">
            {t('trackInfo.status.opensAt', { time: formatDayAndTime(opensAt) })}
          </AppText>
        ) : null}
        {message ? <AppText>{message}</AppText> : null}
        <TimetableNote feed={feed} nowMs={nowMs} />
      </View>
      {feed.data ? (
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <AppText variant="captionStrong" style={styles.toggleText}>
            {t('trackInfo.upcoming.title')}
          </AppText>
          <Chevron color={colors.grey} size={sizes.icon} />
        </Touchable>
      ) : null}
      {feed.data && isExpanded ? (
        <UpcomingDays days={feed.data} nowMs={nowMs} />
      ) : null}
      {isExpanded || state === 'unknown' ? (
        <SourceNote provider="timetable" nowMs={nowMs} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.xl,
  },
  summary: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  overline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  overlineText: {
    flex: 1,
    color: colors.textSecondary,
    textTransform: 'uppercase',
  },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginTop: spacing.md,
    marginHorizontal: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
  toggleText: { flex: 1 },
});
