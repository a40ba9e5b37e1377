import type { Schemas } from '../services/api/types';

type ReportReason = Schemas['ReportReason'];
type TargetType = Schemas['ReportTargetType'];

export const TARGET_TYPE_LABELS: Record<TargetType, string> = {
  listing: 'Listing',
  review: 'Review',
  user: 'User',
  ad: 'Ad',
};

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  scam: 'Scam',
  stolen: 'Stolen',
  counterfeit: 'Counterfeit',
  prohibited: 'Not allowed',
  misleading: 'Misleading',
  abusive: 'Abusive',
  spam: 'Spam',
  other: 'Something else',
  flagged_term: 'Flagged term',
};

/** The reasons that the Report sheet offers. */
export const REPORT_REASONS: Record<TargetType, ReportReason[]> = {
  listing: [
    'scam',
    'stolen',
    'counterfeit',
    'prohibited',
    'misleading',
    'spam',
    'other',
  ],
  review: ['abusive', 'misleading', 'spam', 'other'],
  user: ['scam', 'abusive', 'spam', 'other'],
  ad: ['scam', 'misleading', 'abusive', 'other'],
};
