import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '@/components/ui';

export function createTabOptions(title: string, icon: IconName, focusedIcon: IconName): BottomTabNavigationOptions {
  return {
    title,
    headerShown: false,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? focusedIcon : icon} size={24} color={focused ? 'primary' : 'textMuted'} />
    ),
  };
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface px-1"
      style={{ paddingBottom: insets.bottom }}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
        const focused = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={focused}
            label={title}
            className="min-h-[52px] min-w-11 flex-auto basis-auto items-center justify-center gap-0.5 pt-1"
            onPress={() => navigation.navigate(route.name)}
          >
            {tabBarIcon?.({ focused, color: '', size: 0 })}
            <Text
              variant="caption"
              weight={focused ? 'semibold' : 'medium'}
              color={focused ? 'primary' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
