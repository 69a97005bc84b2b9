// SEAT(map)
export function SpeedLegend() {
  return null;
}
