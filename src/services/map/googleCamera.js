import { fromScreenPoint } from '../../components/map/camera';
import { getClearArea } from '../../components/map/framing';
import { toLatLon, toLocalPoint } from '../../track';
import { RADIANS_PER_DEGREE } from '../../utils/units';

// At Google's zoom 0 the equator is 256 screen points long.
const EQUATOR_METRES_PER_POINT = 40075016.686 / 256;

function getZoomOffset(latitude) {
  return Math.log2(
    EQUATOR_METRES_PER_POINT * Math.cos(latitude * RADIANS_PER_DEGREE),
  );
}

export function toCoordinate({ lat, lon }) {
  return { latitude: lat, longitude: lon };
}

export function wrapHeading(headingDeg) {
  return ((headingDeg % 360) + 360) % 360;
}

/** Google's camera has no anchor: it aims at the centre of the padded area. */
export function toGoogleCamera(camera, viewport) {
  const center = toCoordinate(
    toLatLon(fromScreenPoint(camera, getClearArea(viewport).center)),
  );
  return {
    center,
    zoom: camera.zoom + getZoomOffset(center.latitude),
    // Android throws if the initial camera lacks either of these.
    heading: wrapHeading(camera.headingDeg),
    pitch: 0,
  };
}

export function fromGoogleCamera({ center, zoom, heading }, viewport) {
  const anchor = getClearArea(viewport).center;
  return {
    ...toLocalPoint({ lat: center.latitude, lon: center.longitude }),
    anchorX: anchor.x,
    anchorY: anchor.y,
    zoom: zoom - getZoomOffset(center.latitude),
    headingDeg: heading,
  };
}
