import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import Luggage from 'lucide-react-native/icons/luggage';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import { useContext, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button, IconButton, type IconComponent } from '../components';
import { RADII, SHADOWS, SPACING, useTheme } from '../theme';

const TAB_ICONS: Record<string, IconComponent> = { Trips: Luggage, Today: Sun, Settings };

/** iOS has no trait for a tab: VoiceOver says "tab" only inside a `tabbar`, which Android lacks. */
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { isDark, colors } = useTheme();
  // A shadow does not separate the bar from a dark card below it.
  const backgroundColor = isDark ? colors.border : colors.surface;
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
    >
      <View
        accessibilityRole={BAR_ROLE}
        style={[styles.bar, { backgroundColor, borderColor: colors.border }]}
      >
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const Tab = isSelected ? Button : IconButton;
          return (
            <Tab
              key={key}
              role="tab"
              aria-selected={isSelected}
              label={name}
              icon={TAB_ICONS[name]}
              variant={isSelected ? 'primary' : 'plain'}
              style={styles.tab}
              onPress={() => {
                navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
                navigation.navigate(name);
              }}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    padding: 6,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.floating,
  },
  tab: { minWidth: 54 },
});
