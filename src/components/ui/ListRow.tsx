import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { tw } from '../../constants/theme';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const LIST_ROW_STYLE = tw`min-h-13.5 flex-row items-center gap-3 px-3.5 py-2`;

export type ListRowProps = {
  label: string;
  icon: IconGlyph;
  value?: string;
  onPress: () => void;
  /** A link opens another screen and shows a chevron. */
  variant?: 'link' | 'action' | 'danger';
};

export function ListRow({
  label,
  icon,
  value,
  onPress,
  variant = 'link',
}: ListRowProps): ReactElement {
  const isDanger = variant === 'danger';
  return (
    <Touchable onPress={() => onPress()} style={LIST_ROW_STYLE}>
      <Icon glyph={icon} color={isDanger ? 'danger' : 'accent'} />
      <Text
        variant="cardTitle"
        color={isDanger ? 'danger' : 'primary'}
        style={tw`shrink`}
      >
        {label}
      </Text>
      <Text
        variant="control"
        color="secondary"
        numberOfLines={1}
        style={tw`flex-1 text-right`}
      >
        {value}
      </Text>
      {variant === 'link' && (
        <Icon glyph={ChevronRight} size={18} color="tertiary" />
      )}
    </Touchable>
  );
}
