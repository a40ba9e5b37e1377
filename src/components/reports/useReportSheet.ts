import { useVerifiedAction } from '../../hooks/useVerifiedAction';
import type { Schemas } from '../../services/api/types';
import { type ItemSheet, useItemSheet } from '../ui/useItemSheet';

export type ReportTarget = Pick<
  Schemas['ReportCreation'],
  'targetType' | 'targetId' | 'conversationId'
>;

/** The controller of a ReportSheet. Its `open` first leads a guest through sign-up. */
export function useReportSheet(): ItemSheet<ReportTarget> {
  const controller = useItemSheet<ReportTarget>();
  const runVerified = useVerifiedAction(
    'Reports come from verified members, so that moderators can trust them.',
  );
  return {
    ...controller,
    open: target => runVerified(() => controller.open(target)),
  };
}
