import { useState } from 'react';

import type { SessionPeriod } from '../../../api';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CardRowsSkeleton } from '../../../components/CardRowsSkeleton';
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
  const activityId = route.params?.activityId;
  const sessionsQuery = useOwnSessions(period, activityId);

  function addDates() {
    if (activityId) {
      navigation.navigate('ActivityEditor', { activityId, step: 'sessions' });
    } else {
      navigation.popTo('Tabs', { screen: 'Activities' });
    }
  }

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
        skeleton={<CardRowsSkeleton />}
        emptyState={
          <EmptyState image={stateImages.noBookings} {...emptyTexts[period]}>
            {period === 'upcoming' && (
              <Button
                label={activityId ? 'Add dates' : 'Go to activities'}
                variant="tinted"
                onPress={addDates}
              />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
}
