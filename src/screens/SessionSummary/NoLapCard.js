import { useTranslation } from 'react-i18next';
import { AppText, Card } from '../../components/ui';
import { colors } from '../../constants/theme';

function getMessageKey({ state, lapCount, noLapReason }) {
  if (lapCount > 0) {
    return 'sessions.timesHidden';
  }
  return state === 'active' && noLapReason !== 'timingOff'
    ? 'sessions.noLapYet'
    : `sessions.noLap.${noLapReason ?? 'unfinished'}`;
}

/** Says why `session` lists no lap. */
export function NoLapCard({ session }) {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText color={colors.textSecondary}>
        {t(getMessageKey(session))}
      </AppText>
    </Card>
  );
}
