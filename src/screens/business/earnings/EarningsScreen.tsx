import { useState } from 'react';

import type { SessionPeriod } from '../../../api';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import { useEarnings, useSessionEarnings } from '../../../hooks/useEarnings';
import { radii, stateImages } from '../../../theme';
import { PeriodControl } from '../sessions/PeriodControl';
import { BalanceCard } from './BalanceCard';
import { SessionEarningsRow } from './SessionEarningsRow';
import { VerificationNotice } from './VerificationNotice';

const emptyTexts = {
  upcoming: { title: 'No paid bookings ahead', message: 'A session appears once a family pays.' },
  past: { title: 'Nothing has finished yet', message: 'Sessions move here once they’ve ended.' },
};

export function EarningsScreen() {
  const [period, setPeriod] = useState<SessionPeriod>('past');
  const earningsQuery = useEarnings();
  const sessionsQuery = useSessionEarnings(period);

  return (
    <Screen title="Earnings">
      <PagedList
        query={sessionsQuery}
        onRefresh={() => Promise.all([earningsQuery.refetch(), sessionsQuery.refetch()])}
        header={
          <>
            <QueryView
              compact
              query={earningsQuery}
              skeleton={<Skeleton height={200} radius={radii.card} />}
            >
              {({ currencies, isVerified }) => (
                <>
                  {currencies.map((balance) => (
                    <BalanceCard key={balance.currency} balance={balance} />
                  ))}
                  {!isVerified && <VerificationNotice />}
                </>
              )}
            </QueryView>
            <SectionHeader title="By session" />
            <PeriodControl value={period} onChange={setPeriod} />
          </>
        }
        renderItem={(session) => <SessionEarningsRow session={session} />}
        emptyState={<EmptyState compact image={stateImages.noBookings} {...emptyTexts[period]} />}
      />
    </Screen>
  );
}
