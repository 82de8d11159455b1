import { Component, type PropsWithChildren } from 'react';

/** Contains an error of the canvas, so that the screen around it keeps working. */
export class GlBoundary extends Component<PropsWithChildren<{ onError(): void }>> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch() {
    this.props.onError();
  }

  override render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}
