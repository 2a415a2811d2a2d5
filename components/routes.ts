import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

import type {IssueKey} from '../models/issue';
import type {Period} from '../models/period';
import type {PlaceKey} from '../models/statistics';

export type EventTabRoutes = {
  Sections: undefined;
  Bags: {isSelecting?: boolean} | undefined;
  Hazards: undefined;
  Handover: undefined;
  Issues: undefined;
  Summary: undefined;
};

/** Drafts store these names and parameters, so they are part of the format. */
export type StackRoutes = {
  Events: undefined;
  EventForm: {eventId?: string; repeatedEventId?: string};
  Event: {eventId: string} & Partial<NavigatorScreenParams<EventTabRoutes>>;
  EventClosed: {eventId: string};
  Section: {eventId: string; sectionId: string};
  SectionForm: {eventId: string; sectionId?: string};
  NewBag: {eventId: string; sectionId?: string};
  NewBagBatch: {eventId: string; sectionId?: string};
  Bag: {eventId: string; bagId: string};
  /** Without `bagIds`, steps through every bag that lacks a measurement. */
  WeighBags: {eventId: string; bagIds?: string[]};
  NewHazard: {eventId: string; sectionId?: string};
  Hazard: {eventId: string; hazardId: string};
  PastHandover: {eventId: string; handoverId: string};
  UndoneHandover: {eventId: string; handoverId: string};
  HandoverCorrection: {eventId: string; handoverId: string; isUndone?: boolean};
  Inspection: {eventId: string; sectionId: string};
  Inspections: {eventId: string; sectionId: string};
  /** `isEarlier` allows resolving the issue although its event is closed. */
  Issue: {eventId: string; isEarlier?: boolean} & IssueKey;
  Photo: {photoId: string};
  /** `earlierSectionId` is the same section in an earlier visit. */
  Compare: {eventId: string; sectionId?: string; earlierSectionId?: string};
  Statistics: {period?: Period};
  Place: {placeKey: PlaceKey};
  Settings: undefined;
  Reporter: undefined;
  Restore: undefined;
};

export type StackProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export type TabProps<Name extends keyof EventTabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<EventTabRoutes, Name>,
  StackProps<'Event'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
