import * as SplashScreen from 'expo-splash-screen';
import { Component, type PropsWithChildren } from 'react';

import { stateImages } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: Error) => void;
}

/** Replaces children that throw while rendering with a recovery screen, which mounts them anew. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  override componentDidCatch(error: Error) {
    // After a failure during launch, the splash screen would cover the recovery screen.
    SplashScreen.hide();
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <Screen scrollable>
        <EmptyState
          image={stateImages.error}
          title="Oops, we slipped"
          message="Something went wrong, but everything you saved is safe."
        >
          <Button
            label="Back to Puddlehop"
            icon="refresh"
            onPress={() => this.setState({ hasFailed: false })}
          />
        </EmptyState>
      </Screen>
    );
  }
}
