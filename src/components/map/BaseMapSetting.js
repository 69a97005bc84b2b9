// SEAT(map)
export function BaseMapSetting() {
  return null;
}
