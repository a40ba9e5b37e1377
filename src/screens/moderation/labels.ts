import type { Schemas } from '../../services/api/types';
import type { ActionType } from './types';

export const OUTCOME_LABELS: Record<ActionType, string> = {
  hide: 'Hidden',
  restore: 'Restored',
  dismiss: 'Dismissed',
  suspend: 'Suspended',
  reinstate: 'Reinstated',
};

type RestrictionText = { consequence: string; suggestedReasons: string[] };

export const RESTRICTION_TEXTS: Record<
  Schemas['ReportTargetType'],
  RestrictionText
> = {
  listing: {
    consequence:
      'leaves search and its photos go private. The seller sees your reason.',
    suggestedReasons: [
      'Looks like a scam',
      'May be stolen',
      'Counterfeit part',
      'Not allowed here',
    ],
  },
  review: {
    consequence:
      'disappears and no longer counts in the rating. Its author sees your reason.',
    suggestedReasons: ['Abusive language', 'Not about the item', 'Spam'],
  },
  user: {
    consequence:
      'is signed out and can’t sign in. Their listings are hidden until you reinstate them.',
    suggestedReasons: ['Scamming buyers', 'Harassment', 'Spam'],
  },
  ad: {
    consequence: 'stops showing in Browse.',
    suggestedReasons: ['Misleading', 'Offensive'],
  },
};
