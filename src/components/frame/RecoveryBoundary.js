import { Component } from 'react';
import { useStrings } from '../../contexts/AppearanceContext';
import commonStrings from '../../locales/common';
import FullScreenMessage from './FullScreenMessage';

const Recovery = ({ onRecover }) => {
  const t = useStrings(commonStrings);
  return (
    <FullScreenMessage icon="warning" message={t.crashed} actionLabel={t.backToHome} onAction={onRecover} />
  );
};

/** The stores live above this boundary, so a screen that fails to render takes no answer with it. */
class RecoveryBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return <Recovery onRecover={() => this.setState({ hasFailed: false })} />;
  }
}

export default RecoveryBoundary;
