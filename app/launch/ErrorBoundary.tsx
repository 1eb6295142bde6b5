import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

interface State {
  hasFailed: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  render(): ReactNode {
    return this.state.hasFailed ? (
      <FailureScreen
        title="Something went wrong"
        message="Everything you saved is still on this device."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    ) : (
      this.props.children
    );
  }
}
