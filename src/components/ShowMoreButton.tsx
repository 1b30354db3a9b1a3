import { Button } from './Button';
import type { PagedQuery } from './PagedList';

interface ShowMoreButtonProps {
  query: PagedQuery<unknown>;
  label?: string;
}

/** Loads the next page where `PagedList` cannot be used, as inside a sheet. */
export function ShowMoreButton({ query, label = 'Show more' }: ShowMoreButtonProps) {
  if (!query.hasNextPage) {
    return null;
  }
  return (
    <Button
      compact
      variant="secondary"
      label={query.isFetchNextPageError ? 'Couldn’t load more. Retry' : label}
      loading={query.isFetchingNextPage}
      disabled={query.isPaused}
      onPress={() => query.fetchNextPage()}
    />
  );
}
