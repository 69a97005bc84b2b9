// SEAT(drive)
export function CornerCard() {
  return null;
}
