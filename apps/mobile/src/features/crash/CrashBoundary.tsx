import { Component, type ReactNode } from 'react';

import type { CrashReports } from '../../services';
import { EmptyState, Screen } from '../../ui';

interface CrashBoundaryProps {
  reports: CrashReports;
  children: ReactNode;
}

/** Starts the screens afresh. The session under way lives outside React, so it carries on. */
export class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.reports.report(error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <EmptyState
          icon="help-buoy-outline"
          tone="conservative"
          title="Something went wrong"
          message="Everything you have logged is safe, and a workout or run under way is still going."
          action={{ label: 'Back to training', onPress: () => this.setState({ crashed: false }) }}
        />
      </Screen>
    );
  }
}
