// SEAT(drive)
export function SettingsScreen() {
  return null;
}
