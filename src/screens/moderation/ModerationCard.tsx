import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge, type BadgeProps } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import {
  REPORT_REASON_LABELS,
  TARGET_TYPE_LABELS,
} from '../../constants/reportLabels';
import { tw } from '../../constants/theme';
import { formatAge } from '../../utils/dates';
import { formatCount, joinParts } from '../../utils/text';
import { DecisionButtons, type DecisionButtonsProps } from './DecisionButtons';
import { OUTCOME_LABELS } from './labels';
import { TargetSummary } from './TargetSummary';
import { type HistoryItem, isQueueItem, type QueueItem } from './types';

type CardText = { badge: BadgeProps; status: string; caption: string };

/** A review is quoted itself; any other target shows the latest note about it. */
function describeReports(item: QueueItem): CardText {
  const { target, reasons, latestReports } = item;
  const note = latestReports.find(report => report.note)?.note;
  const quote = target.type === 'review' ? target.text : note;
  return {
    badge: {
      label: REPORT_REASON_LABELS[reasons[0] ?? 'other'],
      tone: 'danger',
    },
    status: joinParts(
      formatCount(item.reportCount, 'report'),
      formatAge(item.lastReportedAt),
    ),
    caption: quote ? `“${quote}”` : target.text,
  };
}

function describeAction(item: HistoryItem): CardText {
  const isRestriction = item.type === 'hide' || item.type === 'suspend';
  return {
    badge: {
      label: OUTCOME_LABELS[item.type],
      tone: isRestriction ? 'danger' : 'success',
    },
    status: formatAge(item.createdAt),
    caption: item.reason
      ? `${item.moderatorName}: “${item.reason}”`
      : `By ${item.moderatorName}`,
  };
}

export type ModerationCardProps = DecisionButtonsProps & { onOpen: () => void };

export function ModerationCard({
  item,
  onOpen,
  onRestrict,
}: ModerationCardProps): ReactElement {
  const { target } = item;
  const { badge, status, caption } = isQueueItem(item)
    ? describeReports(item)
    : describeAction(item);
  return (
    <Card testID="moderation-card" style={tw`mx-margin mb-3 gap-3 p-3.5`}>
      <Touchable onPress={onOpen} style={tw`gap-3`}>
        <View style={tw`flex-row flex-wrap items-center gap-1.5`}>
          <Badge label={TARGET_TYPE_LABELS[target.type]} />
          <Badge {...badge} />
          {target.state === 'deleted' && <Badge label="Deleted" />}
          <Text variant="caption" color="tertiary" style={tw`grow text-right`}>
            {status}
          </Text>
        </View>
        <TargetSummary target={target} caption={caption} />
      </Touchable>
      <DecisionButtons item={item} onRestrict={onRestrict} />
    </Card>
  );
}
