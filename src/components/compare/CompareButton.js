// SEAT(circuit)
export function CompareButton() {
  return null;
}
