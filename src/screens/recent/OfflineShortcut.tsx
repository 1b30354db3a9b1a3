import { ListGroup } from '../../components/ListGroup';
import { useIsOnline } from '../../hooks/useIsOnline';
import { RecentlyViewedRow } from './RecentlyViewedRow';

/** Links Home to the activities that can be read offline. Renders nothing while online. */
export function OfflineShortcut() {
  return useIsOnline() ? null : (
    <ListGroup>
      <RecentlyViewedRow subtitle="Available offline" />
    </ListGroup>
  );
}
