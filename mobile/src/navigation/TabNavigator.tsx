import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TripsScreen } from '../screens/trips/TripsScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from '../routes/routes';
import { renderScreenLayout } from './screen-layout';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenLayout}
      tabBar={(props) => <FloatingTabBar {...props} />}
    >
      <Tabs.Screen name="Trips" component={TripsScreen} />
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
