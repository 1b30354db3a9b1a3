import { useState } from 'react';

import type { SessionPeriod } from '../../../api';
import { CardRowsSkeleton } from '../../../components/CardRowsSkeleton';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { QueryFallback, StaleDataNotice } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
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
  const refetchAll = () => Promise.all([earningsQuery.refetch(), sessionsQuery.refetch()]);

  if (!earningsQuery.data) {
    return (
      <Screen title="Earnings" scrollable>
        <QueryFallback query={earningsQuery} skeleton={<EarningsSkeleton />} onRetry={refetchAll} />
      </Screen>
    );
  }
  const { currencies, isVerified } = earningsQuery.data;
  return (
    <Screen title="Earnings">
      <PagedList
        query={sessionsQuery}
        onRefresh={refetchAll}
        hideStaleNotice
        header={
          <>
            <StaleDataNotice query={earningsQuery.isRefetchError ? earningsQuery : sessionsQuery} />
            {currencies.map((balance) => (
              <BalanceCard key={balance.currency} balance={balance} />
            ))}
            {!isVerified && <VerificationNotice />}
            <SectionHeader title="By session" />
            <PeriodControl value={period} onChange={setPeriod} />
          </>
        }
        renderItem={(session) => <SessionEarningsRow session={session} />}
        skeleton={<CardRowsSkeleton />}
        emptyState={<EmptyState compact image={stateImages.noBookings} {...emptyTexts[period]} />}
      />
    </Screen>
  );
}

function EarningsSkeleton() {
  return (
    <>
      <SkeletonGroup>
        <Skeleton height={200} radius={radii.card} />
        <Skeleton width="35%" height={24} />
      </SkeletonGroup>
      <CardRowsSkeleton />
    </>
  );
}
