import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';

import { SignUpPrompt } from '../../components/account/SignUpPrompt';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import type { RootScreenProps } from '../../navigation/types';
import { SAVED_SEARCH_BENEFIT } from '../search/savedSearches';
import { SavedSearchList } from './SavedSearchList';

export function SavedSearchesScreen({
  route,
}: RootScreenProps<'SavedSearches'>): ReactElement {
  const { isVerified } = useCurrentUser();
  return (
    <Screen offlineDetail="Connect to make changes">
      <StackHeader title="Saved searches" />
      {isVerified ? (
        <SavedSearchList targetId={route.params?.savedSearchId} />
      ) : (
        <SignUpPrompt
          icon={Bookmark}
          title="Be the first to know"
          message={SAVED_SEARCH_BENEFIT}
        />
      )}
    </Screen>
  );
}
