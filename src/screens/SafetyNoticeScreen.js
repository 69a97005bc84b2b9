// SEAT(drive)
export function SafetyNoticeScreen() {
  return null;
}
