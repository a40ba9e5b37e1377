import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CountBadge } from '../components/ui/CountBadge';
import { Gradient } from '../components/ui/Gradient';
import { Icon, type IconGlyph } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { colors, tw } from '../constants/theme';
import type { TabParamList } from './types';
import Tag from 'lucide-react-native/icons/tag';

const TABS: Record<keyof TabParamList, { label: string; icon: IconGlyph }> = {
  Browse: { label: 'Browse', icon: House },
  Search: { label: 'Search', icon: Search },
  Sell: { label: 'Sell', icon: Plus },
  MyListings: { label: 'My Listings', icon: Tag },
  Inbox: { label: 'Inbox', icon: MessageCircle },
};

function RaisedIcon({ icon }: { icon: IconGlyph }): ReactElement {
  return (
    <View
      style={[
        tw`-mb-0.5 rounded-full bg-background p-[3px]`,
        { boxShadow: `0 4px 20px ${colors['accent-glow']}` },
      ]}
    >
      <View
        style={tw`size-13 items-center justify-center overflow-hidden rounded-full`}
      >
        <Gradient from={{ color: 'accent' }} to={{ color: 'accent-strong' }} />
        <Icon glyph={icon} size={26} color="on-accent" />
      </View>
    </View>
  );
}

export type TabButtonProps = {
  name: keyof TabParamList;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
};

export function TabButton({
  name,
  isSelected,
  badgeCount,
  onPress,
}: TabButtonProps): ReactElement {
  const { label, icon } = TABS[name];
  const color = isSelected ? 'accent' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={tw`min-h-16 flex-1 items-center justify-end gap-1 pb-2.5`}
    >
      {name === 'Sell' ? (
        <RaisedIcon icon={icon} />
      ) : (
        <View>
          <Icon glyph={icon} size={22} color={color} />
          {badgeCount > 0 && (
            <View style={tw`absolute -top-1.5 left-3.5`}>
              <CountBadge count={badgeCount} />
            </View>
          )}
        </View>
      )}
      <Text
        variant="badge"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={tw`-mx-2 max-w-20`}
      >
        {label}
      </Text>
    </Touchable>
  );
}
