import { StyleSheet, View } from 'react-native';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudRainWind from 'lucide-react-native/icons/cloud-rain-wind';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import Droplet from 'lucide-react-native/icons/droplet';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { useTranslation } from 'react-i18next';
import { AppText, Card } from '../../components/ui';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { formatBerlinTime } from '../../trackInfo/berlinTime';
import { getWeatherHazard } from '../../trackInfo/forecast';
import { MISSING_VALUE } from '../../utils/format';

const MIN_CARD_WIDTH = 84;
const HAZARD_ICONS = {
  fog: CloudFog,
  drizzle: CloudDrizzle,
  freezingRain: Snowflake,
  rain: CloudRain,
  showers: CloudRainWind,
  snow: CloudSnow,
  thunder: CloudLightning,
};

export function ForecastCard({ hour, isCurrentHour }) {
  const { t } = useTranslation();
  const format = useFormat();
  const hazard = getWeatherHazard(hour.weatherCode);
  const HazardIcon = HAZARD_ICONS[hazard];
  const texts = {
    time: isCurrentHour
      ? t('trackInfo.weather.now')
      : formatBerlinTime(hour.time),
    temperature: format.formatTemperature(hour.tempC),
    rainChance: hour.precipPct === null ? MISSING_VALUE : `${hour.precipPct}%`,
    wind: `${format.formatSpeed(hour.windKmh)} ${format.speedUnit}`,
  };
  const label = t('trackInfo.weather.hourLabel', texts);

  return (
    <Card
      accessible
      role="group"
      aria-label={
        hazard ? `${label}, ${t(`trackInfo.weather.hazards.${hazard}`)}` : label
      }
      style={styles.card}
    >
      <View style={styles.header}>
        <AppText variant="label">{texts.time}</AppText>
        {HazardIcon ? (
          <HazardIcon color={colors.lightBlue} size={spacing.lg} />
        ) : null}
      </View>
      <AppText variant="figure">{texts.temperature}</AppText>
      <View style={styles.barArea}>
        <View style={[styles.bar, { height: `${hour.precipPct ?? 0}%` }]} />
      </View>
      <View style={styles.rainChance}>
        <Droplet color={colors.lightBlue} size={spacing.md} />
        <AppText variant="captionStrong">{texts.rainChance}</AppText>
      </View>
      <AppText variant="label">{texts.wind}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minWidth: MIN_CARD_WIDTH,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  barArea: {
    justifyContent: 'flex-end',
    height: spacing.xxl,
    marginBottom: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  bar: { backgroundColor: colors.blue },
  rainChance: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
