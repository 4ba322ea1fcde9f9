import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { RootParamList, RouteName } from './routes';

type StackEntry = { [Name in RouteName]: { name: Name; params: RootParamList[Name] } }[RouteName];

/** Returns an action that replaces the stack with the Trips tab and `entries` above it. */
export function resetToTabs(...entries: StackEntry[]): NavigationAction {
  return CommonActions.reset({ index: entries.length, routes: [{ name: 'Tabs' }, ...entries] });
}
