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

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Itinerary" component={ItineraryScreen} />
          <Stack.Screen name="EventDetail" component={EventDetailScreen} />
          <Stack.Screen name="Guide" component={GuideScreen} />
          <Stack.Screen name="Draft" component={DraftScreen} />
          <Stack.Screen name="TripCheck" component={TripCheckScreen} />
          <Stack.Screen name="TripMap" component={TripMapScreen} />
          <Stack.Screen name="Notices" component={NoticesScreen} />
          <Stack.Screen name="Packing" component={PackingScreen} />
          <Stack.Screen name="PackingSuggestions" component={PackingSuggestionsScreen} />
          <Stack.Screen name="PackingReuse" component={PackingReuseScreen} />
          <Stack.Screen name="Todos" component={TodosScreen} />
          <Stack.Screen name="Budget" component={BudgetScreen} />
          <Stack.Screen name="Photos" component={PhotosScreen} />
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
          <Stack.Screen name="Bookings" component={BookingsScreen} />
          <Stack.Screen name="SavedPlaces" component={SavedPlacesScreen} />
          <Stack.Screen name="People" component={PeopleScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="RecentChanges" component={RecentChangesScreen} />
          <Stack.Screen
            name="DuplicateTrip"
            component={DuplicateTripScreen}
            layout={renderEditorLayout}
          />
          <Stack.Screen name="NewTrip" component={NewTripScreen} />
          <Stack.Screen name="NewTripRoute" component={NewTripRouteScreen} />
          <Stack.Screen name="Route" component={RouteScreen} layout={renderEditorLayout} />
          <Stack.Screen name="ShareTarget" component={ShareTargetScreen} />
          <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
          <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="ArchiveExport" component={ArchiveExportScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="Credits" component={CreditsScreen} />
          <Stack.Group screenOptions={{ presentation: 'modal' }} screenLayout={renderEditorLayout}>
            <Stack.Screen name="EditTrip" component={EditTripScreen} />
            <Stack.Screen name="EventEditor" component={EventEditorScreen} />
            <Stack.Screen name="ExpenseEditor" component={ExpenseEditorScreen} />
          </Stack.Group>
        </>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </>
      )}
      {/* Registered in both states, so that an invite link outlives signing in. */}
      <Stack.Screen name="JoinTrip" component={JoinTripScreen} />
    </Stack.Navigator>
  );
}
