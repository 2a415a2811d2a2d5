import {createStore} from 'zustand';

export type ToastTone = 'success' | 'warning';

interface Toast {
  message: string;
  tone?: ToastTone;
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
  /** One for each tone, so that a confirmation cannot replace a warning. */
  toasts: Partial<Record<ToastTone, Toast>>;
  dialog: OpenDialog | null;
  /** From bottom to top. Screen readers reach only the top layer. */
  overlayIds: string[];
}

export function createFeedbackStore() {
  const store = createStore<FeedbackState>(() => ({
    toasts: {},
    dialog: null,
    overlayIds: [],
  }));

  function setToast(tone: ToastTone, toast: Toast | undefined) {
    store.setState(({toasts}) => ({toasts: {...toasts, [tone]: toast}}));
  }

  function showToast(toast: Toast) {
    setToast(toast.tone ?? 'success', toast);
  }

  function hideToast(tone: ToastTone) {
    setToast(tone, undefined);
  }

  function hideConfirmationToast() {
    hideToast('success');
  }

  /** Hides the confirmation if it offers an action. */
  function hideActionToast() {
    if (store.getState().toasts.success?.action) {
      hideConfirmationToast();
    }
  }

  /** Dismisses the dialog, and the confirmation if it offers an action. */
  function withdrawActions() {
    store.getState().dialog?.close(null);
    hideActionToast();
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
    withdrawActions,
    showDialog,
    addOverlay,
  };
}
