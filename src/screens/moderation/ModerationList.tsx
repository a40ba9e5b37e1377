import type { ReactElement } from 'react';

import { PagedList } from '../../components/layout/PagedList';
import type { PagedQuery } from '../../components/layout/usePages';
import { CardSkeleton } from '../../components/ui/CardSkeleton';
import { useItemSheet } from '../../components/ui/useItemSheet';
import { ContextSheet } from './ContextSheet';
import { ModerationCard } from './ModerationCard';
import { ReasonSheet } from './ReasonSheet';
import type { ModerationItem, Subject } from './types';

export type ModerationListProps = {
  query: PagedQuery<ModerationItem>;
  itemsName: string;
  emptyState: ReactElement;
};

export function ModerationList(props: ModerationListProps): ReactElement {
  const context = useItemSheet<ModerationItem>();
  const reason = useItemSheet<Subject>();
  return (
    <>
      <PagedList
        {...props}
        SkeletonComponent={CardSkeleton}
        renderItem={({ item }) => (
          <ModerationCard
            item={item}
            onOpen={() => context.open(item)}
            onRestrict={reason.open}
          />
        )}
      />
      {context.item && (
        <ContextSheet
          sheet={context.sheet}
          item={context.item}
          onRestrict={reason.open}
        />
      )}
      {reason.item && (
        <ReasonSheet
          key={reason.item.id}
          sheet={reason.sheet}
          subject={reason.item}
        />
      )}
    </>
  );
}
