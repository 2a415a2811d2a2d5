import {createStore} from 'zustand';

interface Toast {
  message: string;
  tone?: 'success' | 'warning';
  action?: {label: string; onPress(): void};
}

export interface DialogButton<T> {
  label: string;
  value: T;
  variant: 'primary' | 'secondary' | 'destructive';
}

interface DialogRequest<T> {
  title: string;
  message?: string;
  buttons: DialogButton<T>[];
}

interface OpenDialog extends DialogRequest<unknown> {
  /** `buttonIndex` is null when the dialog is dismissed. */
  close(buttonIndex: number | null): void;
}

export interface FeedbackState {
  toast: Toast | null;
  dialog: OpenDialog | null;
  /** From bottom to top. Screen readers reach only the top layer. */
  overlayIds: string[];
}

export function createFeedbackStore() {
  const store = createStore<FeedbackState>(() => ({
    toast: null,
    dialog: null,
    overlayIds: [],
  }));

  function showToast(toast: Toast) {
    store.setState({toast});
  }

  function hideToast() {
    store.setState({toast: null});
  }

  /** Hides the toast unless it is a warning, which keeps its full duration. */
  function hideConfirmationToast() {
    if (store.getState().toast?.tone !== 'warning') {
      hideToast();
    }
  }

  /** Hides the toast if it offers an action. */
  function hideActionToast() {
    if (store.getState().toast?.action) {
      hideToast();
    }
  }

  /** Resolves with the pressed button's value, or null when dismissed. */
  function showDialog<T>(request: DialogRequest<T>): Promise<T | null> {
    store.getState().dialog?.close(null);
    return new Promise(resolve => {
      function close(buttonIndex: number | null) {
        store.setState({dialog: null});
        const button =
          buttonIndex === null ? null : request.buttons[buttonIndex];
        resolve(button ? button.value : null);
      }
      store.setState({dialog: {...request, close}});
    });
  }

  /** Returns the function that removes the overlay again. */
  function addOverlay(overlayId: string): () => void {
    store.setState(({overlayIds}) => ({
      overlayIds: [...overlayIds, overlayId],
    }));
    return () =>
      store.setState(({overlayIds}) => ({
        overlayIds: overlayIds.filter(id => id !== overlayId),
      }));
  }

  return {
    store,
    showToast,
    hideToast,
    hideConfirmationToast,
    hideActionToast,
    showDialog,
    addOverlay,
  };
}
