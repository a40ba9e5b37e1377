import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { EmptyState } from '../../components/ui/EmptyState';
import { createOptions } from '../../components/ui/option';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { tw } from '../../constants/theme';
import { useListModerationActionsInfiniteQuery } from '../../services/api/moderationApi';
import { ModerationList } from './ModerationList';
import { useReportsQuery } from './useReportsQuery';

const LIST_OPTIONS = createOptions({ reports: 'Reports', history: 'History' });

function ReportList(): ReactElement {
  return (
    <ModerationList
      query={useReportsQuery()}
      itemsName="reports"
      emptyState={
        <EmptyState
          icon={ShieldCheck}
          tone="success"
          title="All clear"
          message="Reported listings, reviews, users and ads appear here."
        />
      }
    />
  );
}

function HistoryList(): ReactElement {
  return (
    <ModerationList
      query={useListModerationActionsInfiniteQuery({ isInEffect: false })}
      itemsName="history"
      emptyState={
        <EmptyState
          icon={ScrollText}
          title="No decisions yet"
          message="Every moderator’s decisions are recorded here."
        />
      }
    />
  );
}

export function ModerationScreen(): ReactElement {
  const [listName, setListName] = useState<'reports' | 'history'>('reports');
  return (
    <Screen offlineDetail="Connect to moderate">
      <StackHeader title="Moderation" />
      <View style={tw`px-margin pb-3`}>
        <SegmentedControl
          label="Show"
          options={LIST_OPTIONS}
          value={listName}
          onChange={setListName}
        />
      </View>
      {listName === 'reports' ? <ReportList /> : <HistoryList />}
    </Screen>
  );
}
