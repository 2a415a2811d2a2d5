import {create} from 'zustand';

import type {HandoverInput} from '../models/handover';

/** Holds an undone handover until the handover form has taken its values. */
export const useUndoneHandoverStore = create<{handover: HandoverInput | null}>(
  () => ({handover: null}),
);

export function setUndoneHandover(handover: HandoverInput | null) {
  useUndoneHandoverStore.setState({handover});
}
