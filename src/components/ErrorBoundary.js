// SEAT(native)
export function ErrorBoundary({ children }) {
  return children;
}
