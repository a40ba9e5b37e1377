import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getPublicName } from '../../components/account/publicName';
import { Badge } from '../../components/ui/Badge';
import { ListGroup } from '../../components/ui/ListGroup';
import { Text } from '../../components/ui/Text';
import { REPORT_REASON_LABELS } from '../../constants/reportLabels';
import { tw } from '../../constants/theme';
import type { Schemas } from '../../services/api/types';
import { formatAge } from '../../utils/dates';
import { formatCount, joinParts } from '../../utils/text';
import type { QueueItem } from './types';

function ReportNote({
  report,
}: {
  report: Schemas['ReportDetail'];
}): ReactElement {
  const reporterName = report.reporter
    ? getPublicName(report.reporter)
    : 'Automatic';
  return (
    <View style={tw`gap-1.5 px-3.5 py-3`}>
      <View style={tw`flex-row items-center gap-2`}>
        <Badge label={REPORT_REASON_LABELS[report.reason]} tone="danger" />
        <Text variant="caption" color="tertiary" style={tw`flex-1 text-right`}>
          {joinParts(reporterName, formatAge(report.createdAt))}
        </Text>
      </View>
      {report.note ? <Text>{report.note}</Text> : null}
      {report.quotedMessages.length > 0 && (
        <Text variant="caption" color="tertiary">
          Their last messages in the chat
        </Text>
      )}
      {report.quotedMessages.map((message, index) => (
        <View
          key={index}
          style={tw`self-start rounded-input bg-surface-elevated px-3 py-2`}
        >
          <Text variant="secondary">{message}</Text>
        </View>
      ))}
    </View>
  );
}

export type ReportNotesProps = { item: QueueItem };

export function ReportNotes({ item }: ReportNotesProps): ReactElement {
  const { latestReports, reportCount } = item;
  const prefix =
    reportCount > latestReports.length
      ? `Latest ${latestReports.length} of `
      : '';
  return (
    <ListGroup title={prefix + formatCount(reportCount, 'report')}>
      {latestReports.map(report => (
        <ReportNote key={report.id} report={report} />
      ))}
    </ListGroup>
  );
}
