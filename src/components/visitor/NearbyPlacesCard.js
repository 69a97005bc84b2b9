// SEAT(trackinfo)
export function NearbyPlacesCard() {
  return null;
}
