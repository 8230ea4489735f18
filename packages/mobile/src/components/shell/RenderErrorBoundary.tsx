// Replaces a subtree that throws while rendering, and mounts it afresh on request.
import { Component, type PropsWithChildren, type ReactNode } from 'react';

interface RenderErrorBoundaryProps extends PropsWithChildren {
  renderFallback: (restart: () => void) => ReactNode;
}

export class RenderErrorBoundary extends Component<
  RenderErrorBoundaryProps,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    return this.state.hasError
      ? this.props.renderFallback(() => this.setState({ hasError: false }))
      : this.props.children;
  }
}
