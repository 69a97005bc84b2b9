import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { listComparableLaps } from '../components/compare/lapSelectors';
import { LapStatus } from '../components/compare/LapStatus';
import { CardList } from '../components/sessions/CardList';
import {
  EmptyState,
  ListRow,
  Screen,
  SegmentedControl,
} from '../components/ui';
import { colors, sizes, spacing } from '../constants/theme';
import { selectLap } from '../controllers/sessionSelectors';
import { useFormat } from '../hooks/useFormat';
import { useSessions } from '../hooks/useSessions';
import { formatLapTime } from '../utils/format';

const COMPARATORS = {
  fastest: (first, second) =>
    Number(second.valid) - Number(first.valid) || first.timeMs - second.timeMs,
  newest: (first, second) => second.startedAtMs - first.startedAtMs,
};

/** Returns the chosen lap's id to Compare as its route parameter `paramName`. */
export function LapPickerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormat();
  const { paramName, selectedLapId, otherLapId } = route.params;
  const [order, setOrder] = useState('fastest');
  const state = useSessions();
  const otherLap = selectLap(state, otherLapId);
  const laps = otherLap
    ? listComparableLaps(state.sessions, otherLap).sort(COMPARATORS[order])
    : [];

  function renderLap({ item: lap }) {
    const isSelected = lap.id === selectedLapId;
    return (
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={`${formatLapTime(lap.timeMs)} · ${t('sessions.lapTitle', { index: lap.index })}`}
        description={`${formatDate(lap.startedAt)} · ${formatTime(lap.startedAt)}`}
        leading={
          <Check
            color={isSelected ? colors.lightBlue : colors.transparent}
            size={sizes.icon}
          />
        }
        trailing={<LapStatus lap={lap} />}
        onPress={() =>
          navigation.popTo('Compare', { [paramName]: lap.id }, { merge: true })
        }
        style={styles.row}
      />
    );
  }

  return (
    <Screen title={t('compare.picker.title')} hasBackButton scrollable={false}>
      <CardList
        data={laps}
        renderItem={renderLap}
        footer={
          laps.length === 0 ? (
            <EmptyState message={t('compare.noReference')} />
          ) : null
        }
        header={
          <SegmentedControl
            label={t('compare.picker.order')}
            options={Object.keys(COMPARATORS).map(value => ({
              value,
              label: t(`compare.picker.${value}`),
            }))}
            value={order}
            onChange={setOrder}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.sm },
});
