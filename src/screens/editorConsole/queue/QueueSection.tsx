import { useState } from 'react';

import type { QueueItem } from '../../../api';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList, type PagedQuery } from '../../../components/PagedList';
import { stateImages } from '../../../theme';
import { OFFLINE_MESSAGE } from '../components/CommandButton';
import { ConsoleCardsSkeleton } from '../components/ConsoleCard';
import { useConfirmation } from '../components/useConfirmation';
import { CaseCard } from './CaseCard';
import { CaseSheet } from './CaseSheet';

interface QueueSectionProps {
  query: PagedQuery<QueueItem>;
}

export function QueueSection({ query }: QueueSectionProps) {
  const { requestConfirmation, dialog } = useConfirmation();
  const [selectedItem, setSelectedItem] = useState<QueueItem>();

  return (
    <>
      <PagedList
        query={query}
        offlineMessage={OFFLINE_MESSAGE}
        skeleton={<ConsoleCardsSkeleton />}
        renderItem={(item) => (
          // The key keeps a recycled cell from inheriting another case's pending request.
          <CaseCard
            key={item.id}
            item={item}
            onOpen={() => setSelectedItem(item)}
            onConfirm={requestConfirmation}
          />
        )}
        emptyState={
          <EmptyState
            image={stateImages.moderationClear}
            title="All clear"
            message="Nothing is waiting for a decision. New reports will show up here."
          />
        }
      />
      {selectedItem && (
        <CaseSheet
          item={selectedItem}
          onConfirm={requestConfirmation}
          onClose={() => setSelectedItem(undefined)}
        />
      )}
      {dialog}
    </>
  );
}
