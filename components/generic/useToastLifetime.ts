import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

import {useFeedbackState, useStores} from '../../state/stores';
import type {ToastTone} from '../../state/stores/feedbackStore';

const CONFIRMATION_DURATION_MS = 3000;
const ACTION_OR_WARNING_DURATION_MS = 8000;

/** Announces each toast once and hides it later, whichever screens show it. */
export function useToastLifetime(tone: ToastTone) {
  const {hideToast} = useStores().feedback;
  const toast = useFeedbackState(state => state.toasts[tone]);
  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => hideToast(tone),
      toast.action || tone === 'warning'
        ? ACTION_OR_WARNING_DURATION_MS
        : CONFIRMATION_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [hideToast, toast, tone]);
}
