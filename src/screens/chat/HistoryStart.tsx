import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Notice } from '../../components/ui/Notice';
import { Spinner } from '../../components/ui/Spinner';
import { tw } from '../../constants/theme';

export type HistoryStartProps = {
  hasOlder: boolean;
  hasFailed: boolean;
  onRetry: () => void;
};

/** Above the oldest loaded message: the state of the older ones, or the safety note. */
export function HistoryStart({
  hasOlder,
  hasFailed,
  onRetry,
}: HistoryStartProps): ReactElement {
  return (
    <View style={tw`min-h-19 justify-center px-margin pt-3`}>
      {!hasOlder && (
        <Notice
          icon={ShieldCheck}
          iconColor="success"
          message="Meet in public and check the item before you pay. Never send a deposit or a code."
        />
      )}
      {hasOlder && !hasFailed && <Spinner />}
      {hasOlder && hasFailed && (
        <Notice
          icon={TriangleAlert}
          iconColor="danger"
          message="Couldn’t load earlier messages."
          action={{ label: 'Retry', onPress: onRetry }}
        />
      )}
    </View>
  );
}
