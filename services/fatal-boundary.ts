import { Component, type PropsWithChildren, type ReactNode } from "react";

interface State {
  failed: boolean;
}

/**
 * Sends a render error that no other boundary caught through the global handler. React Native
 * would skip that handler and put the raw message into the native crash.
 */
export class FatalBoundary extends Component<PropsWithChildren, State> {
  override state: State = { failed: false };

  static getDerivedStateFromError(): State {
    return { failed: true };
  }

  override componentDidCatch(error: unknown): void {
    ErrorUtils.getGlobalHandler()(error, true);
  }

  override render(): ReactNode {
    return this.state.failed ? null : this.props.children;
  }
}
