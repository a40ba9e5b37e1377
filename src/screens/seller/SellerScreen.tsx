import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ReportButton } from '../../components/reports/ReportButton';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import type { RootScreenProps } from '../../navigation/types';
import { hasErrorCode } from '../../services/api/errors';
import { useGetSellerQuery } from '../../services/api/sellersApi';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/sessionSlice';
import { SellerLists } from './SellerLists';
import { SellerSummary, SellerSummarySkeleton } from './SellerSummary';

function SellerContent({ sellerId }: { sellerId: string }): ReactElement {
  const { currentData, error, isFetching, refetch } =
    useGetSellerQuery(sellerId);
  if (hasErrorCode(error, 'not_found')) {
    return (
      <EmptyState
        icon={UserRoundX}
        title="Account not available"
        message="This account has been closed or suspended."
      />
    );
  }
  if (!currentData && error && !isFetching) {
    return (
      <ErrorState
        title="Couldn’t load this seller"
        error={error}
        onRetry={() => void refetch()}
      />
    );
  }
  return (
    <SellerLists
      sellerId={sellerId}
      summary={
        currentData ? (
          <SellerSummary seller={currentData} />
        ) : (
          <SellerSummarySkeleton />
        )
      }
    />
  );
}

export function SellerScreen({
  route,
}: RootScreenProps<'Seller'>): ReactElement {
  const { sellerId } = route.params;
  const isOwnPage = useAppSelector(selectUserId) === sellerId;
  const { isSuccess } = useGetSellerQuery(sellerId);
  return (
    <Screen>
      <StackHeader title={isOwnPage ? 'Your seller page' : 'Seller'}>
        {isSuccess && !isOwnPage && (
          <ReportButton
            variant="header"
            target={{ targetType: 'user', targetId: sellerId }}
          />
        )}
      </StackHeader>
      <SellerContent sellerId={sellerId} />
    </Screen>
  );
}
