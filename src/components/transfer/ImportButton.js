// SEAT(transfer)
export function ImportButton() {
  return null;
}
