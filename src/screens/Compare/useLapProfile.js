import { useMemo } from 'react';
import { selectLapFixes } from '../../components/sessions/traceFixes';
import { createLapProfile } from '../../engine/comparison';
import { useLapFixes } from '../../hooks/useFixes';

/** Returns `{ profile, isLoading, retry }`; profile is null without fixes. */
export function useLapProfile(lap) {
  const { status, fixes, retry } = useLapFixes(lap.id);
  const profile = useMemo(
    () => createLapProfile(lap, selectLapFixes(lap, fixes)),
    [lap, fixes],
  );
  return { profile, isLoading: status === 'loading', retry };
}
