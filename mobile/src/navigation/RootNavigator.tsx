import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ChangeEmailScreen } from '../screens/auth/ChangeEmailScreen';
import { ChangePasswordScreen } from '../screens/auth/ChangePasswordScreen';
import { ConfirmEmailScreen } from '../screens/auth/ConfirmEmailScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { BudgetScreen } from '../screens/budget/BudgetScreen';
import { ExpenseEditorScreen } from '../screens/budget/ExpenseEditorScreen';
import { EventDetailScreen } from '../screens/event/EventDetailScreen';
import { EventEditorScreen } from '../screens/event/EventEditorScreen';
import { ExploreScreen } from '../screens/explore/ExploreScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { DraftScreen } from '../screens/guide/DraftScreen';
import { GuideScreen } from '../screens/guide/GuideScreen';
import { RecentChangesScreen } from '../screens/history/RecentChangesScreen';
import { ShareTargetScreen } from '../screens/share/ShareTargetScreen';
import { ItineraryScreen } from '../screens/itinerary/ItineraryScreen';
import { TripMapScreen } from '../screens/map/TripMapScreen';
import { NoticesScreen } from '../screens/notices/NoticesScreen';
import { PackingReuseScreen } from '../screens/packing/PackingReuseScreen';
import { PackingScreen } from '../screens/packing/PackingScreen';
import { PackingSuggestionsScreen } from '../screens/packing/PackingSuggestionsScreen';
import { JoinTripScreen } from '../screens/people/JoinTripScreen';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { PhotosScreen } from '../screens/photos/PhotosScreen';
import { PlaceImportScreen } from '../screens/place-import/PlaceImportScreen';
import { NewTripRouteScreen } from '../screens/route/NewTripRouteScreen';
import { RouteScreen } from '../screens/route/RouteScreen';
import { BookingsScreen } from '../screens/bookings/BookingsScreen';
import { SavedPlacesScreen } from '../screens/saved-places/SavedPlacesScreen';
import { ArchiveExportScreen } from '../screens/settings/ArchiveExportScreen';
import { CreditsScreen } from '../screens/settings/CreditsScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { TodosScreen } from '../screens/todos/TodosScreen';
import { TripCheckScreen } from '../screens/trip-check/TripCheckScreen';
import { DuplicateTripScreen } from '../screens/trip-form/DuplicateTripScreen';
import { EditTripScreen } from '../screens/trip-form/EditTripScreen';
import { NewTripScreen } from '../screens/trip-form/NewTripScreen';
import type { RootParamList } from '../routes/routes';
import { renderEditorLayout, renderScreenLayout } from './screen-layout';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParamList>();

/** Metro inlines imports, so `getComponent` loads a screen's code only when it first opens. */
export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" getComponent={() => TabNavigator} />
          <Stack.Screen name="Itinerary" getComponent={() => ItineraryScreen} />
          <Stack.Screen name="EventDetail" getComponent={() => EventDetailScreen} />
          <Stack.Screen name="Guide" getComponent={() => GuideScreen} />
          <Stack.Screen name="Draft" getComponent={() => DraftScreen} />
          <Stack.Screen name="TripCheck" getComponent={() => TripCheckScreen} />
          <Stack.Screen name="TripMap" getComponent={() => TripMapScreen} />
          <Stack.Screen name="Notices" getComponent={() => NoticesScreen} />
          <Stack.Screen name="Packing" getComponent={() => PackingScreen} />
          <Stack.Screen name="PackingSuggestions" getComponent={() => PackingSuggestionsScreen} />
          <Stack.Screen name="PackingReuse" getComponent={() => PackingReuseScreen} />
          <Stack.Screen name="Todos" getComponent={() => TodosScreen} />
          <Stack.Screen name="Budget" getComponent={() => BudgetScreen} />
          <Stack.Screen name="Photos" getComponent={() => PhotosScreen} />
          <Stack.Screen name="PhotoViewer" getComponent={() => PhotoViewerScreen} />
          <Stack.Screen name="Bookings" getComponent={() => BookingsScreen} />
          <Stack.Screen name="Explore" getComponent={() => ExploreScreen} />
          <Stack.Screen name="SavedPlaces" getComponent={() => SavedPlacesScreen} />
          <Stack.Screen
            name="PlaceImport"
            getComponent={() => PlaceImportScreen}
            layout={renderEditorLayout}
          />
          <Stack.Screen name="People" getComponent={() => PeopleScreen} />
          <Stack.Screen name="Export" getComponent={() => ExportScreen} />
          <Stack.Screen name="RecentChanges" getComponent={() => RecentChangesScreen} />
          <Stack.Screen
            name="DuplicateTrip"
            getComponent={() => DuplicateTripScreen}
            layout={renderEditorLayout}
          />
          <Stack.Screen name="NewTrip" getComponent={() => NewTripScreen} />
          <Stack.Screen name="NewTripRoute" getComponent={() => NewTripRouteScreen} />
          <Stack.Screen name="Route" getComponent={() => RouteScreen} layout={renderEditorLayout} />
          <Stack.Screen name="ShareTarget" getComponent={() => ShareTargetScreen} />
          <Stack.Screen name="ConfirmEmail" getComponent={() => ConfirmEmailScreen} />
          <Stack.Screen name="ChangeEmail" getComponent={() => ChangeEmailScreen} />
          <Stack.Screen name="ChangePassword" getComponent={() => ChangePasswordScreen} />
          <Stack.Screen name="ArchiveExport" getComponent={() => ArchiveExportScreen} />
          <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
          <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
          <Stack.Group screenOptions={{ presentation: 'modal' }} screenLayout={renderEditorLayout}>
            <Stack.Screen name="EditTrip" getComponent={() => EditTripScreen} />
            <Stack.Screen name="EventEditor" getComponent={() => EventEditorScreen} />
            <Stack.Screen name="ExpenseEditor" getComponent={() => ExpenseEditorScreen} />
          </Stack.Group>
        </>
      ) : (
        <>
          <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
          <Stack.Screen name="ResetPassword" getComponent={() => ResetPasswordScreen} />
        </>
      )}
      {/* Registered in both states, so that an invite link outlives signing in. */}
      <Stack.Screen name="JoinTrip" getComponent={() => JoinTripScreen} />
    </Stack.Navigator>
  );
}
