import type { ReactElement } from 'react';

import { getErrorMessage } from '../../services/api/errors';
import {
  type Review,
  useDeleteReviewMutation,
} from '../../services/api/reviewsApi';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { formatCount } from '../../utils/text';
import { ReportSheet } from '../reports/ReportSheet';
import { type ReportTarget, useReportSheet } from '../reports/useReportSheet';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { useShowToast } from '../ui/Toast';
import { type ItemSheet, useItemSheet } from '../ui/useItemSheet';
import type { SheetController } from '../ui/useSheet';

export type ReviewActions = {
  viewerId: string | null;
  report: ItemSheet<ReportTarget>;
  deletion: ItemSheet<Review>;
};

/** Pass the result to each ReviewCard of a screen, and to one ReviewSheets. */
export function useReviewActions(): ReviewActions {
  return {
    viewerId: useAppSelector(selectUserId),
    report: useReportSheet(),
    deletion: useItemSheet<Review>(),
  };
}

type DeletionSheetProps = { sheet: SheetController; review: Review };

function DeletionSheet({ sheet, review }: DeletionSheetProps): ReactElement {
  const showToast = useShowToast();
  const [deleteReview, { isLoading, error }] = useDeleteReviewMutation();
  const confirmDeletion = async (): Promise<void> => {
    const result = await deleteReview(review);
    if (!result.error) {
      sheet.close();
      showToast({ message: 'Review deleted.' });
    }
  };
  return (
    <ConfirmSheet
      sheet={sheet}
      title="Delete your review?"
      message={`Your text and ${formatCount(review.stars, 'star')} for “${review.listingTitle ?? 'this listing'}” are removed for good.`}
      confirmLabel="Delete review"
      offlineLabel="Connect to delete"
      isLoading={isLoading}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => void confirmDeletion()}
    />
  );
}

export type ReviewSheetsProps = { actions: ReviewActions };

export function ReviewSheets({ actions }: ReviewSheetsProps): ReactElement {
  const { sheet, item } = actions.deletion;
  return (
    <>
      <ReportSheet controller={actions.report} />
      {item && <DeletionSheet key={item.id} sheet={sheet} review={item} />}
    </>
  );
}
