// SEAT(transfer)
export function createScriptedFiles() {
  return {};
}
