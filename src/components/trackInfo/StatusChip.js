// SEAT(trackinfo)
export function StatusChip() {
  return null;
}
