import {Component, type PropsWithChildren, type ReactNode} from 'react';
import FailureScreen from './FailureScreen';

type Props = PropsWithChildren<{onError(error: unknown): void}>;

interface State {
  hasError: boolean;
}

class ErrorBoundary extends Component<Props, State> {
  state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <FailureScreen onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}

export default ErrorBoundary;
