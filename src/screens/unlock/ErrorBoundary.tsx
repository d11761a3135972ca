import { Component, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StatusSummary } from '../../components/StatusSummary';

interface ErrorBoundaryProps {
  /** Called before `children` are mounted again. */
  onRestart: () => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a crashed screen with a restart. It stores, logs and erases nothing. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  private readonly handleRestart = (): void => {
    this.props.onRestart();
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen footer={<Button label="Restart Twofold" onPress={this.handleRestart} />}>
        <StatusSummary
          status="failed"
          icon="alert-triangle"
          title="Something went wrong"
          message="Your wallet is still on this phone. If you were paying, check History before you pay again."
        />
      </Screen>
    );
  }
}
