import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { colors, sizes, spacing } from '../../constants/theme';
import { useCircuitDates } from '../../hooks/useCircuitDates';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { PROVIDER_PAGE_URLS } from '../../trackInfo/feedCatalog';
import { AppText, Touchable } from '../ui';

/** The "as of" time, if any, and the credit of `provider` as a link. */
export function SourceNote({ provider, fetchedAt, nowMs }) {
  const { t } = useTranslation();
  const { formatInlineTime } = useCircuitDates(nowMs);
  const openUrl = useOpenUrl();
  return (
    <View style={styles.note}>
      <Touchable
        role="link"
        onPress={() => openUrl(PROVIDER_PAGE_URLS[provider])}
        style={styles.link}
      >
        <AppText variant="label" color={colors.lightBlue}>
          {t(`trackInfo.credits.${provider}`)}
        </AppText>
      </Touchable>
      {fetchedAt ? (
        <AppText variant="label" style={styles.time}>
          {t('trackInfo.asOf', { time: formatInlineTime(fetchedAt) })}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  link: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  time: { flexShrink: 1, textAlign: 'right' },
});
