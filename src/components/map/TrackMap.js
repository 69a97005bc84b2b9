// SEAT(map)
export function TrackMap() {
  return null;
}
