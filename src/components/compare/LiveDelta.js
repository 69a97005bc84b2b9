// SEAT(circuit)
export function LiveDelta() {
  return null;
}
