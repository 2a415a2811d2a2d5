import type {BackButton} from '../../services/types';

interface PressableBackButton extends BackButton {
  /** Returns false when no listener is registered. */
  press(): boolean;
}

export function createBackButton(): PressableBackButton {
  const subscriptions = new Set<{listener(): void}>();
  return {
    addListener(listener) {
      const subscription = {listener};
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },
    press() {
      const newestSubscription = [...subscriptions].pop();
      newestSubscription?.listener();
      return newestSubscription !== undefined;
    },
  };
}
