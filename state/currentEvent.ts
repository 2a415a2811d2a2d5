import {createContext} from 'react';

import type {EventOverview} from '../models/summary';
import {useRequiredContext} from './contexts';

export const EventOverviewContext = createContext<EventOverview | null>(null);

/** The event whose tabs are shown. Available only inside those tabs. */
export function useEventOverview(): EventOverview {
  return useRequiredContext(EventOverviewContext, 'EventOverviewContext');
}
