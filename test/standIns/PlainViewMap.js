// SEAT(map)
export function PlainViewMap() {
  return null;
}
