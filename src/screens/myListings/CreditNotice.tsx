import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '../../components/ui/Notice';
import { tw } from '../../constants/theme';
import { useListFeatureCreditsQuery } from '../../services/api/billingApi';
import { formatCount } from '../../utils/text';

export function CreditNotice(): ReactElement | null {
  const credits = useListFeatureCreditsQuery().data?.items ?? [];
  const dayCount = credits.reduce((sum, { days }) => sum + days, 0);
  if (dayCount === 0) {
    return null;
  }
  return (
    <View style={tw`px-margin pb-3`}>
      <Notice
        icon={Ticket}
        iconColor="featured"
        message={`You have ${formatCount(dayCount, 'featured day')} in credit. Tap Feature on an active listing to use them.`}
      />
    </View>
  );
}
