import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useBestLaps } from '../../components/learn/useLearnState';
import { spacing } from '../../constants/theme';
import { PRESET_LAP_TIMES_SEC } from '../../controllers/rehearsalController';
import {
  getStretch,
  listStretchCorners,
  SECTOR_INDICES,
} from '../../engine/learning/rehearsalRoute';
import { corners } from '../../track';
import { formatLapTime } from '../../utils/format';
import { MS_PER_MINUTE, MS_PER_SECOND } from '../../utils/units';
import { ChoiceButton } from './ChoiceButton';

function StretchChoice({ rehearsal }) {
  const { t } = useTranslation();
  const layout = useStore(rehearsal.store, state => state.layout);
  const selectedIndex = useStore(rehearsal.store, state => state.sectorIndex);
  const options = [null, ...SECTOR_INDICES].map(sectorIndex => {
    const stretchCorners = listStretchCorners(
      corners,
      getStretch(layout, sectorIndex),
    );
    return {
      value: sectorIndex,
      title:
        sectorIndex === null
          ? t('learn.rehearsal.wholeLap')
          : t('learn.rehearsal.sector', { number: sectorIndex + 1 }),
      description: t('learn.rehearsal.stretchRange', {
        from: stretchCorners[0].name,
        to: stretchCorners[stretchCorners.length - 1].name,
      }),
      isSelected: sectorIndex === selectedIndex,
    };
  });
  return (
    <ChoiceButton
      label={t('learn.rehearsal.stretch')}
      options={options}
      onChange={rehearsal.selectSector}
    />
  );
}

function PaceChoice({ rehearsal }) {
  const { t } = useTranslation();
  const paceSource = useStore(rehearsal.store, state => state.paceSource);
  const bestLapOptions = useBestLaps().map(lap => ({
    value: { lap },
    title: t(`learn.bestLap.${lap.layout}`),
    description: formatLapTime(lap.timeMs),
    isSelected: lap.id === paceSource.lap?.id,
  }));
  const presetOptions = PRESET_LAP_TIMES_SEC.map(lapTimeSec => ({
    value: { lapTimeSec },
    title: t('learn.rehearsal.lapMinutes', {
      minutes: (lapTimeSec * MS_PER_SECOND) / MS_PER_MINUTE,
    }),
    isSelected: lapTimeSec === paceSource.lapTimeSec,
  }));
  return (
    <ChoiceButton
      label={t('learn.rehearsal.pace')}
      options={[...bestLapOptions, ...presetOptions]}
      onChange={rehearsal.selectPace}
    />
  );
}

export function RehearsalOptions({ rehearsal }) {
  return (
    <View style={styles.row}>
      <StretchChoice rehearsal={rehearsal} />
      <PaceChoice rehearsal={rehearsal} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
