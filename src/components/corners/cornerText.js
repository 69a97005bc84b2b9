/** Returns the direction and grade of `corner` as spoken: "left 2". */
export function formatCall(t, { direction, severity }) {
  return `${t(`notes.directions.${direction}`)} ${severity}`;
}
