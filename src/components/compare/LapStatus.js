import { useTranslation } from 'react-i18next';
import { colors } from '../../constants/theme';
import { selectPersonalBest } from '../../controllers/sessionSelectors';
import { useSessions } from '../../hooks/useSessions';
import { AppText } from '../ui';

/** Marks the personal best and invalid laps. */
export function LapStatus({ lap }) {
  const { t } = useTranslation();
  const bestLap = useSessions(state => selectPersonalBest(state, lap.layout));
  if (lap.valid && lap.id !== bestLap?.id) {
    return null;
  }
  return (
    <AppText variant="label" color={lap.valid ? colors.green : colors.amber}>
      {t(lap.valid ? 'compare.best' : 'compare.invalid')}
    </AppText>
  );
}
