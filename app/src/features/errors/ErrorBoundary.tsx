import { UserError } from '@regulars/core/errors/user-error.ts';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import type { CrashReporter } from '../../services.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/screen/Screen.tsx';

interface ErrorBoundaryProps extends PropsWithChildren {
  crashReporter: CrashReporter;
  onError?: () => void;
}

interface ErrorBoundaryState {
  message: string | null;
}

/** Shows a recovery screen after a render error. "Try again" mounts the app afresh, on Home. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { message: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { message: error instanceof UserError ? error.message : 'Everything you saved is still in your book.' };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError?.();
    if (!(error instanceof UserError)) this.props.crashReporter.reportError(error, 'render');
  }

  override render(): ReactNode {
    if (this.state.message === null) return this.props.children;
    return (
      <Screen>
        <EmptyState icon="lifebuoy" title="Something went wrong" message={this.state.message}>
          <Button label="Try again" onPress={() => this.setState({ message: null })} />
        </EmptyState>
      </Screen>
    );
  }
}
