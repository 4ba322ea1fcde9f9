import type { EventType, Fields, LocalTime, Proposal, RouteStop } from '@daybyday/core';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { IncomingShare } from '../platform/file-services';

export type TabParamList = {
  Trips: undefined;
  Today: undefined;
  Settings: undefined;
};

/** Initial values of a new event. */
export interface EventPrefill {
  /** A new id by default. */
  id?: string;
  type?: EventType;
  title?: string;
  startTime?: LocalTime;
  durationMin?: number;
  nightCount?: number;
  note?: string;
  /** The name of a place that has no coordinates yet. */
  placeName?: string;
  /** One of the trip's places. */
  placeId?: string;
  /** An addition whose values replace those above. */
  proposal?: Proposal;
  /** An uploaded booking, which the editor shows and can keep as the event's ticket. */
  sourceFileId?: string;
}

interface TripParams {
  tripId: string;
}

export type RootParamList = {
  SignIn: undefined;
  ResetPassword: { email?: string } | undefined;
  JoinTrip: { code?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NewTrip: undefined;
  ConfirmEmail: undefined;
  ChangeEmail: undefined;
  ChangePassword: undefined;
  ArchiveExport: undefined;
  NewTripRoute: {
    fields: Omit<Fields<'trip'>, 'budgetLimitMinor' | 'coverPhotoId'>;
    stops: RouteStop[];
    isTimezoneChosen: boolean;
  };
  DeleteAccount: undefined;
  Credits: undefined;
  /** Not `tripId`, since a notice can outlive its trip. Lists every trip's notices by default. */
  Notices: { filterTripId?: string };
  ShareTarget: { share: IncomingShare };
  Itinerary: TripParams & { dayId?: string };
  EditTrip: TripParams;
  Route: TripParams;
  EventDetail: TripParams & { eventId: string };
  EventEditor: TripParams & ({ eventId: string } | { dayId: string; prefill?: EventPrefill });
  TripCheck: TripParams;
  TripMap: TripParams & { dayId?: string };
  Guide: TripParams & { shouldDraft?: boolean; initialMessage?: string; share?: IncomingShare };
  /** `messageId` is that of the draft's first reply. */
  Draft: TripParams & { messageId: string };
  People: TripParams;
  Packing: TripParams;
  PackingSuggestions: TripParams;
  PackingReuse: TripParams & { sourceTripId: string };
  Todos: TripParams;
  Budget: TripParams;
  /** `bookedEventId` fills a new expense from that event's booking. */
  ExpenseEditor: TripParams & { expenseId?: string; bookedEventId?: string };
  Bookings: TripParams;
  Photos: TripParams;
  PhotoViewer: TripParams & { photoId: string };
  Explore: TripParams;
  SavedPlaces: TripParams;
  PlaceImport: TripParams & { share?: IncomingShare };
  Export: TripParams;
  RecentChanges: TripParams;
  DuplicateTrip: TripParams;
};

export type RouteName = keyof RootParamList;

/** The props of the screen that the root stack renders for the route `Name`. */
export type RouteProps<Name extends RouteName> = NativeStackScreenProps<RootParamList, Name>;

type AppParamList = RootParamList;

/* eslint-disable @typescript-eslint/no-namespace, @typescript-eslint/no-empty-object-type -- This declaration is how React Navigation types `useNavigation`. */
declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
