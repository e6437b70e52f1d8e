import { Component, type ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen header={<ScreenHeader title="Something went wrong" />}>
        <EmptyState
          icon="construct-outline"
          text="Twinporch couldn’t show that screen. Everything you saved is safe."
          action={{ title: 'Try again', onPress: () => this.setState({ hasFailed: false }) }}
        />
      </Screen>
    );
  }
}
