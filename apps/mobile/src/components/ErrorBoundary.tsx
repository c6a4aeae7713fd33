import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryProps extends PropsWithChildren {
  header?: ReactNode;
  onError?: () => void;
  onRetry?: () => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(): void {
    this.props.onError?.();
  }

  private retryRender = (): void => {
    this.props.onRetry?.();
    this.setState({ hasError: false });
  };

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        {this.props.header}
        <EmptyState
          pictures={['warning']}
          title="Something went wrong"
          message="This screen couldn’t be shown. Your words and progress are safe."
        >
          <Button title="Try again" onPress={this.retryRender} />
        </EmptyState>
      </Screen>
    );
  }
}
