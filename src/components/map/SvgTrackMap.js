// SEAT(map)
export function SvgTrackMap() {
  return null;
}
