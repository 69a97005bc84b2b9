// SEAT(learn)
export function LearnSection() {
  return null;
}
