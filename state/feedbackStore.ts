import {create} from 'zustand';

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

interface DialogContent {
  title: string;
  message?: string;
}

interface DialogRequest<T> extends DialogContent {
  buttons: DialogButton<T>[];
}

interface OpenDialog extends DialogRequest<unknown> {
  /** `buttonIndex` is null when the dialog is dismissed. */
  close(buttonIndex: number | null): void;
}

interface FeedbackState {
  toast: Toast | null;
  dialog: OpenDialog | null;
  /** From bottom to top. Screen readers reach only the top layer. */
  overlayIds: string[];
}

export const useFeedbackStore = create<FeedbackState>(() => ({
  toast: null,
  dialog: null,
  overlayIds: [],
}));

export function showToast(toast: Toast) {
  useFeedbackStore.setState({toast});
}

export function hideToast() {
  useFeedbackStore.setState({toast: null});
}

/** Hides the toast unless it is a warning, which keeps its full duration. */
export function hideConfirmationToast() {
  if (useFeedbackStore.getState().toast?.tone !== 'warning') {
    hideToast();
  }
}

/** Resolves with the pressed button's value, or null when dismissed. */
export function showDialog<T>(request: DialogRequest<T>): Promise<T | null> {
  useFeedbackStore.getState().dialog?.close(null);
  return new Promise(resolve => {
    function close(buttonIndex: number | null) {
      useFeedbackStore.setState({dialog: null});
      const button = buttonIndex === null ? null : request.buttons[buttonIndex];
      resolve(button ? button.value : null);
    }
    useFeedbackStore.setState({dialog: {...request, close}});
  });
}

/** Returns the function that removes the overlay again. */
export function addOverlay(overlayId: string): () => void {
  useFeedbackStore.setState(({overlayIds}) => ({
    overlayIds: [...overlayIds, overlayId],
  }));
  return () =>
    useFeedbackStore.setState(({overlayIds}) => ({
      overlayIds: overlayIds.filter(id => id !== overlayId),
    }));
}
