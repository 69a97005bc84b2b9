// SEAT(transfer)
export function ExportButton() {
  return null;
}
