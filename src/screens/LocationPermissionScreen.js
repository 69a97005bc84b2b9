// SEAT(drive)
export function LocationPermissionScreen() {
  return null;
}
