// SEAT(sessions)
export function HistoryScreen() {
  return null;
}
