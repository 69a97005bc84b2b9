import { ErrorBoundary } from '../components/ErrorBoundary';

/** Contains a render error within its screen, so the others stay usable. */
export function renderScreenLayout({ children }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}
