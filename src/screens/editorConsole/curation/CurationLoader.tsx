import type { ReactNode } from 'react';

import { FormSkeleton } from '../../../components/form/FormSkeleton';
import { RemovedState } from '../../../components/RemovedState';
import { Screen } from '../../../components/Screen';
import { QueryFallback, type QueryState } from '../../../components/QueryView';
import { isNotFoundError } from '../../../utils/errorMessages';

interface CurationLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** The states before a form has its data. A failed refetch leaves the form and its edits. */
export function CurationLoader<Data>({ title, query, children }: CurationLoaderProps<Data>) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return (
    <Screen title={title} backButton="close" scrollable>
      {isNotFoundError(query.error) ? (
        <RemovedState title="This has been deleted" message="Another editor got here first." />
      ) : (
        <QueryFallback query={query} skeleton={<FormSkeleton />} />
      )}
    </Screen>
  );
}
