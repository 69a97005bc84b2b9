// SEAT(drive)
export function CornerBadge() {
  return null;
}
