// SEAT(transfer)
export function BackupSettings() {
  return null;
}
