import { MapFrame } from './MapFrame';
import { SvgScene } from './svg/SvgScene';

/** The circuit-only map. It takes TrackMap's props and makes no request. */
export function SvgTrackMap(props) {
  return <MapFrame testID="circuit-map" {...props} Scene={SvgScene} />;
}
