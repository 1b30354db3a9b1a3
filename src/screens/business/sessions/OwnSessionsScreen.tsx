import { useState } from 'react';

import type { SessionPeriod } from '../../../api';
import { ActivityRowsSkeleton } from '../../../components/activity/ActivityRow';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useOwnSessions } from '../../../hooks/useOwnListings';
import type { RootScreenProps } from '../../../navigation/types';
import { spacing, stateImages } from '../../../theme';
import { SessionRow } from './SessionRow';

const periodOptions = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
] as const;

const emptyTexts = {
  upcoming: { title: 'No upcoming sessions', message: 'Add dates to a published activity.' },
  past: { title: 'No past sessions', message: 'Sessions move here once they’ve ended.' },
};

export function OwnSessionsScreen({ navigation }: RootScreenProps<'OwnSessions'>) {
  const [period, setPeriod] = useState<SessionPeriod>('upcoming');
  const sessionsQuery = useOwnSessions(period);

  return (
    <Screen title="Sessions">
      <PagedList
        query={sessionsQuery}
        header={
          <SegmentedControl
            label="Period"
            options={periodOptions}
            value={period}
            onChange={setPeriod}
          />
        }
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
