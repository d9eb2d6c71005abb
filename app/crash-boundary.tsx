import { hide } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { reportCrash } from '@/lib/crashReports';
import { CrashedScreen } from './crashed';
import { forgetLink } from './opening-link';

type State = { hasCrashed: boolean };

/** Sentry's own boundary reports nothing until Sentry has started, which is after the first screen. */
export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  override state: State = { hasCrashed: false };

  static getDerivedStateFromError(): State {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error): void {
    hide();
    reportCrash(error);
  }

  restart = (): void => {
    forgetLink();
    this.setState({ hasCrashed: false });
  };

  override render(): ReactNode {
    return this.state.hasCrashed ? <CrashedScreen onRestart={this.restart} /> : this.props.children;
  }
}
