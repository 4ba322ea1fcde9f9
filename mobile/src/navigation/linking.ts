import type { LinkingOptions } from '@react-navigation/native';
import type { RootParamList } from '../routes/routes';

/** Any app can open these links, so no route that acts on its params has a path. */
export const LINKING: LinkingOptions<RootParamList> = {
  prefixes: ['daybyday://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Trips: 'trips', Today: 'today', Settings: 'settings' } },
      JoinTrip: 'join/:code?',
      Itinerary: 'trips/:tripId',
      EventDetail: 'trips/:tripId/events/:eventId',
      TripCheck: 'trips/:tripId/check',
      TripMap: 'trips/:tripId/map',
      Route: 'trips/:tripId/route',
      People: 'trips/:tripId/people',
      Packing: 'trips/:tripId/packing',
      Todos: 'trips/:tripId/todos',
      Budget: 'trips/:tripId/budget',
      Photos: 'trips/:tripId/photos',
      Bookings: 'trips/:tripId/bookings',
      Explore: 'trips/:tripId/explore',
      SavedPlaces: 'trips/:tripId/places',
      Export: 'trips/:tripId/export',
      RecentChanges: 'trips/:tripId/changes',
    },
  },
};
