// SEAT(circuit)
export function BestLapTrend() {
  return null;
}
