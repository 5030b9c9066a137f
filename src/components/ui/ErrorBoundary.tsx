import { Component, type ContextType, type ReactNode } from 'react';
import { ServicesContext } from '../../services/ServicesContext';

interface Props {
  renderFallback: (retry: () => void) => ReactNode;
  children: ReactNode;
}

interface State {
  hasFailed: boolean;
}

export default class ErrorBoundary extends Component<Props, State> {
  static contextType = ServicesContext;

  state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  componentDidCatch(error: Error): void {
    const services = this.context as ContextType<typeof ServicesContext>;
    services?.crashReporter.reportError(error);
  }

  render(): ReactNode {
    return this.state.hasFailed
      ? this.props.renderFallback(() => this.setState({ hasFailed: false }))
      : this.props.children;
  }
}
