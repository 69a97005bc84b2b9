import { StyleSheet, View } from 'react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { findDefaultReference } from '../components/compare/lapSelectors';
import { EmptyState, IconButton, Screen } from '../components/ui';
import { colors, spacing } from '../constants/theme';
import { selectLap } from '../controllers/sessionSelectors';
import { useSessions } from '../hooks/useSessions';
import { LapAnalysis } from './Compare/LapAnalysis';
import { LAP_COLORS } from './Compare/lapColors';
import { LapSelector } from './Compare/LapSelector';

export function CompareScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { lapId, referenceLapId } = route.params;
  const state = useSessions();
  const lap = selectLap(state, lapId);
  const referenceLap =
    lap &&
    (selectLap(state, referenceLapId) ??
      findDefaultReference(state.sessions, lap));

  if (!referenceLap) {
    return (
      <Screen title={t('compare.title')} hasBackButton>
        <EmptyState
          message={t(lap ? 'compare.noReference' : 'sessions.lapMissing')}
        />
      </Screen>
    );
  }

  function openPicker(paramName, selectedLap, otherLap) {
    navigation.navigate('LapPicker', {
      paramName,
      selectedLapId: selectedLap.id,
      otherLapId: otherLap.id,
    });
  }

  function swapLaps() {
    navigation.setParams({ lapId: referenceLap.id, referenceLapId: lap.id });
  }

  return (
    <Screen
      title={t('compare.title')}
      hasBackButton
      backgroundColor={colors.panel}
      actions={
        <IconButton
          icon={ArrowLeftRight}
          label={t('compare.swap')}
          onPress={swapLaps}
        />
      }
    >
      <View style={styles.selectors}>
        <LapSelector
          label={t('compare.lap')}
          color={LAP_COLORS.lap}
          lap={lap}
          onPress={() => openPicker('lapId', lap, referenceLap)}
        />
        <LapSelector
          label={t('compare.reference')}
          color={LAP_COLORS.reference}
          lap={referenceLap}
          onPress={() => openPicker('referenceLapId', referenceLap, lap)}
        />
      </View>
      <LapAnalysis lap={lap} referenceLap={referenceLap} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  selectors: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
