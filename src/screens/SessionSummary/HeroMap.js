import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { TrackMap } from '../../components/map/TrackMap';
import {
  cleanSpeeds,
  selectLapFixes,
} from '../../components/sessions/traceFixes';
import { useSpeedTrace } from '../../components/sessions/useSpeedTrace';
import { useLapFixes, useSessionFixes } from '../../hooks/useFixes';

/** Shows the trace of `lap` or, if that is null, of the whole `session`. */
export function HeroMap({ session, lap, style }) {
  const { t } = useTranslation();
  const { fixes: lapFixes } = useLapFixes(lap?.id);
  const { fixes: sessionFixes } = useSessionFixes(lap ? null : session.id);
  const { topSpeedKmh } = session;
  const fixes = useMemo(
    () =>
      lap
        ? selectLapFixes(lap, lapFixes)
        : cleanSpeeds(sessionFixes, topSpeedKmh),
    [lap, lapFixes, sessionFixes, topSpeedKmh],
  );
  const { trace } = useSpeedTrace(fixes);
  return (
    <TrackMap
      trace={trace}
      accessibilityLabel={t('sessions.trace.map')}
      style={style}
    />
  );
}
