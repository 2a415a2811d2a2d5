import {Component, createContext, type ReactNode} from 'react';

import {AppFrame} from '../AppFrame';
import {ProgressOutlet} from '../generic/ProgressOutlet';
import {RecoveryScreen} from './RecoveryScreen';

/** True once the app has continued after a render error. */
export const HasRecoveredContext = createContext(false);

interface RecoveryState {
  failure: {error: unknown} | null;
  hasRecovered: boolean;
}

/**
 * Shows the recovery screen after a render error. It must enclose `AppFrame`,
 * because sheets render in that component's portal host.
 */
export class RecoveryBoundary extends Component<
  {children: ReactNode},
  RecoveryState
> {
  state: RecoveryState = {failure: null, hasRecovered: false};

  static getDerivedStateFromError(error: unknown) {
    return {failure: {error}};
  }

  render() {
    const {failure, hasRecovered} = this.state;
    return failure ? (
      <AppFrame>
        <RecoveryScreen
          error={failure.error}
          onContinue={() => this.setState({failure: null, hasRecovered: true})}
        />
        <ProgressOutlet />
      </AppFrame>
    ) : (
      <HasRecoveredContext value={hasRecovered}>
        {this.props.children}
      </HasRecoveredContext>
    );
  }
}
