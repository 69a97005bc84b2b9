import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { sizes } from '../../constants/theme';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { Chip, Touchable } from '../ui';
import { STATE_COLORS } from './stateColors';
import { useTrackStatus } from './useTrackStatus';

export function StatusChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trackInfo } = useRuntime();
  const isActive = useIsScreenActive();
  const { state, headline } = useTrackStatus(useCurrentMinute());

  useEffect(() => {
    if (isActive) {
      // A toast would cover the speed and the lap time.
      trackInfo.refreshSilently(['timetable'], { onlyIfStale: true });
    }
  }, [isActive, trackInfo]);

  return (
    <Touchable
      aria-label={t('trackInfo.status.chipLabel', { headline })}
      onPress={() => navigation.navigate('TrackInfo')}
      style={styles.touchTarget}
    >
      <Chip label={headline} color={STATE_COLORS[state]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', minHeight: sizes.touchTarget },
});
