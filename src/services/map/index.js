import { SvgTrackMap } from '../../components/map/SvgTrackMap';
import { GoogleTrackMap } from './GoogleTrackMap';

/** Without a key Google's map crashes when it mounts, so it is left out. */
export function createMapService({ hasMapKey }) {
  return {
    CircuitMap: SvgTrackMap,
    BaseMap: hasMapKey ? GoogleTrackMap : null,
  };
}
