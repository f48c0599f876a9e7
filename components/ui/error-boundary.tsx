import { Component, type ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorState } from './empty-state';

export class ErrorBoundary extends Component<{ children: ReactNode }, { error: Error | null }> {
  state = { error: null };

  static getDerivedStateFromError(error: Error) {
    return { error };
  }

  render() {
    if (!this.state.error) return this.props.children;
    return (
      <View className="flex-1 bg-background px-4">
        <ErrorState error={this.state.error} onRetry={() => this.setState({ error: null })} />
      </View>
    );
  }
}
