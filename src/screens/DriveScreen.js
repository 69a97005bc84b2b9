// SEAT(drive)
export function DriveScreen() {
  return null;
}
