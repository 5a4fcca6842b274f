import { Component } from 'react';
import { logError } from '../../services/log';
import { MessagePage } from './MessagePage';

/** An uncaught render error terminates a phone app, and cached data would repeat it at each launch. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error, { componentStack }) {
    logError('A screen failed to render', error, { componentStack });
  }

  restartApp = () => {
    this.props.onRestart();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <MessagePage
        icon="alert-circle-outline"
        tone="bad"
        title="Something went wrong"
        message="Your drafts and anything waiting to send are safe."
        action={{ title: 'Restart Towfolk', onPress: this.restartApp }}
      />
    );
  }
}
