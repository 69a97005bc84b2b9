import { useMemo } from 'react';
import { createSpeedTrace } from '../map/speedTrace';
import { downsampleFixes } from './traceFixes';

export function useSpeedTrace(fixes) {
  return useMemo(() => createSpeedTrace(downsampleFixes(fixes)), [fixes]);
}
