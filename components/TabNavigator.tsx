import { Tabs } from 'expo-router/js-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName, Text } from '@/components/design-system';
import { fonts, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const TAB_BAR_CONTENT_HEIGHT = 56;

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: 'index', title: 'Home', icon: 'home' },
  { name: 'profiles', title: 'Profiles', icon: 'clock' },
  { name: 'goals', title: 'Goals', icon: 'target' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
];

export function TabNavigator() {
  const { colors } = useTheme();
  const bottomPadding = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: {
          height: TAB_BAR_CONTENT_HEIGHT + bottomPadding,
          paddingTop: 2,
          paddingBottom: bottomPadding,
          borderTopColor: colors.subtle,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={24} color={focused ? 'primary' : 'muted'} />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                variant="badge"
                color={focused ? 'primary' : 'muted'}
                maxFontSizeMultiplier={1.2}
                style={!focused && styles.inactiveLabel}
              >
                {title}
              </Text>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  inactiveLabel: { fontFamily: fonts.medium },
});
