// SEAT(drive)
export function GradeScale() {
  return null;
}
