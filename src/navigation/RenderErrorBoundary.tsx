import type { ReactNode } from 'react';
import { Component } from 'react';

interface RenderErrorBoundaryProps {
  renderFallback: (props: { onRetry: () => void; hasRetried: boolean }) => ReactNode;
  children: ReactNode;
}

export class RenderErrorBoundary extends Component<
  RenderErrorBoundaryProps,
  { hasError: boolean; hasRetried: boolean }
> {
  state = { hasError: false, hasRetried: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { renderFallback, children } = this.props;
    const { hasError, hasRetried } = this.state;
    const onRetry = () => this.setState({ hasError: false, hasRetried: true });
    return hasError ? renderFallback({ onRetry, hasRetried }) : children;
  }
}
