import { Component, type ReactNode } from 'react';

import { TroublePage } from './TroublePage';

interface State {
  crash?: string;
}

export class CrashGuard extends Component<{ children: ReactNode }, State> {
  override state: State = {};

  static getDerivedStateFromError(error: unknown): State {
    return { crash: String(error) };
  }

  override render(): ReactNode {
    if (this.state.crash === undefined) return this.props.children;
    return (
      <TroublePage
        title="Something went wrong"
        message="Antebook could not show this screen. Everything you saved is still on this device."
        detail={this.state.crash}
        onRetry={() => this.setState({ crash: undefined })}
      />
    );
  }
}
