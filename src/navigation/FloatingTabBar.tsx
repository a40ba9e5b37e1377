import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  TAB_BAR_HEIGHT,
  TAB_BUTTON_RISE,
  useBottomMargin,
} from '../components/layout/useBottomInset';
import { Gradient } from '../components/ui/Gradient';
import { tw } from '../constants/theme';
import { TabButton } from './TabButton';
import type { TabParamList } from './types';

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
}: BottomTabBarProps): ReactElement {
  const bottomMargin = useBottomMargin();

  const selectTab = (route: (typeof state.routes)[number]): void => {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  };

  // The container includes the raised button, since Android ignores touches outside a parent.
  return (
    <View
      pointerEvents="box-none"
      style={[
        tw`absolute inset-x-0 bottom-0 px-3`,
        { paddingBottom: bottomMargin },
      ]}
    >
      <Gradient
        from={{ color: 'background', opacity: 0 }}
        to={{ color: 'background' }}
      />
      <View
        style={[
          tw`absolute inset-x-3 rounded-full border border-border-strong bg-surface`,
          { top: TAB_BUTTON_RISE, height: TAB_BAR_HEIGHT },
        ]}
      />
      <View
        role="tablist"
        pointerEvents="box-none"
        style={[
          tw`flex-row items-end px-1.5`,
          { height: TAB_BAR_HEIGHT + TAB_BUTTON_RISE },
        ]}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParamList}
            isSelected={index === state.index}
            badgeCount={Number(
              descriptors[route.key]?.options.tabBarBadge ?? 0,
            )}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}
