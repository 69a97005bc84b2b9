// SEAT(transfer)
export function createRecordingShare() {
  return {};
}
