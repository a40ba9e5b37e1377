import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { tw } from '../../constants/theme';
import type { SavedSearch } from '../../services/api/savedSearchesApi';
import { selectIsOffline } from '../../store/connectivitySlice';
import { useAppSelector } from '../../store/hooks';
import { formatNumber, joinParts } from '../../utils/text';
import { formatArea, formatFilterSummary } from '../search/savedSearches';

export type SavedSearchCardProps = {
  search: SavedSearch;
  onOpen: () => void;
  onToggleMuted: () => void;
  onDelete: () => void;
};

export function SavedSearchCard({
  search,
  onOpen,
  onToggleMuted,
  onDelete,
}: SavedSearchCardProps): ReactElement {
  const { name, filters, area, isMuted, newMatchCount } = search;
  const isOffline = useAppSelector(selectIsOffline);
  const filterSummary = formatFilterSummary(filters);
  return (
    <Card style={tw`mx-margin mb-3 flex-row items-center pr-1`}>
      <Touchable
        role="link"
        onPress={onOpen}
        style={tw`min-h-20 flex-1 justify-center gap-1 py-3 pl-4 pr-1`}
      >
        <View style={tw`flex-row items-center gap-2`}>
          <Text variant="cardTitle" numberOfLines={2} style={tw`shrink`}>
            {name}
          </Text>
          {newMatchCount > 0 && (
            <View>
              <Badge
                label={`${formatNumber(newMatchCount)} new`}
                tone="accent"
              />
            </View>
          )}
        </View>
        {filterSummary ? (
          <Text variant="secondary" color="secondary" numberOfLines={2}>
            {filterSummary}
          </Text>
        ) : null}
        <View style={tw`flex-row items-center gap-1`}>
          <Icon glyph={MapPin} size={12} color="tertiary" />
          <Text
            variant="caption"
            color="tertiary"
            numberOfLines={1}
            style={tw`shrink`}
          >
            {joinParts(formatArea(area), isMuted ? 'Muted' : null)}
          </Text>
        </View>
      </Touchable>
      <IconButton
        label={`${isMuted ? 'Unmute' : 'Mute'} ${name}`}
        icon={isMuted ? BellOff : Bell}
        variant="plain"
        color={isMuted ? 'tertiary' : 'accent'}
        isDisabled={isOffline}
        onPress={onToggleMuted}
      />
      <IconButton
        label={`Delete ${name}`}
        icon={Trash}
        variant="plain"
        color="secondary"
        isDisabled={isOffline}
        onPress={onDelete}
      />
    </Card>
  );
}
