import { Component } from 'react';
import { ScreenError } from './ScreenError';

/**
 * Replaces children that fail to render. Notes and recording run outside
 * React, so they continue. React supports this only in a class component.
 */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError ? (
      <ScreenError onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
