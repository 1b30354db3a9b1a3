import { useState } from 'react';

import type { SessionPeriod } from '../../../api';
import { ActivityRowsSkeleton } from '../../../components/activity/ActivityRow';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useOwnSessions } from '../../../hooks/useOwnListings';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing, stateImages } from '../../../theme';
import { PeriodControl } from './PeriodControl';
import { SessionRow } from './SessionRow';

const emptyTexts = {
  upcoming: { title: 'No upcoming sessions', message: 'Add dates to a published activity.' },
  past: { title: 'No past sessions', message: 'Sessions move here once they’ve ended.' },
};

export function OwnSessionsScreen({ navigation, route }: RootScreenProps<'OwnSessions'>) {
  const [period, setPeriod] = useState<SessionPeriod>('upcoming');
  const sessionsQuery = useOwnSessions(period, route.params?.activityId);

  return (
    <Screen title="Sessions">
      <PagedList
        query={sessionsQuery}
        header={<PeriodControl value={period} onChange={setPeriod} />}
        renderItem={(session) => (
          <Card padding={spacing.md}>
            <SessionRow session={session} />
          </Card>
        )}
        skeleton={<ActivityRowsSkeleton />}
        emptyState={
          <EmptyState image={stateImages.noBookings} {...emptyTexts[period]}>
            <Button
              label="Go to activities"
              variant="tinted"
              onPress={() => navigation.popTo('Tabs', { screen: 'Activities' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
