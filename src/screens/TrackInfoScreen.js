// SEAT(trackinfo)
export function TrackInfoScreen() {
  return null;
}
