import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { LargeTitle } from '../../../components/LargeTitle';
import { QueryView, StaleDataNotice } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { DEFAULT_DAY_COUNT, useEarnings } from '../../../hooks/useEarnings';
import { useGreeting } from '../../../hooks/useGreeting';
import { useOwnProvider, useProviderDashboard } from '../../../hooks/useOwnProvider';
import { radii, spacing } from '../../../theme';
import { ChecklistSection } from './ChecklistSection';
import { EarningsSection } from './EarningsSection';
import { SessionsSection } from './SessionsSection';
import { StatsSection } from './StatsSection';

export function DashboardScreen() {
  const navigation = useNavigation();
  const dashboardQuery = useProviderDashboard();
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const earningsQuery = useEarnings(dayCount);
  // The default period stays cached while another one loads.
  const hasEarnings = Boolean(useEarnings().data?.currencies.length);

  return (
    <Screen
      scrollable
      onRefresh={() => Promise.all([dashboardQuery.refetch(), earningsQuery.refetch()])}
    >
      <DashboardTitle />
      <StaleDataNotice query={dashboardQuery} />
      <QueryView query={dashboardQuery} skeleton={<DashboardSkeleton />}>
        {(dashboard) =>
          hasEarnings ||
          dashboard.activityCounts.published + dashboard.activityCounts.archived > 0 ? (
            <>
              <StatsSection dashboard={dashboard} />
              <SessionsSection dashboard={dashboard} />
              <EarningsSection
                query={earningsQuery}
                dayCount={dayCount}
                onDayCountChange={setDayCount}
              />
              <Button
                label="New activity"
                icon="plus"
                variant="tinted"
                onPress={() => navigation.navigate('ActivityEditor')}
              />
              <ChecklistSection checklist={dashboard.checklist} />
            </>
          ) : (
            <ChecklistSection checklist={dashboard.checklist} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function DashboardTitle() {
  const navigation = useNavigation();
  const greeting = useGreeting();
  const provider = useOwnProvider().data;

  return (
    <LargeTitle
      overline={greeting}
      title={provider?.name ?? 'Dashboard'}
      actions={
        provider && (
          <IconButton
            icon="storefront-outline"
            label="View your public page"
            onPress={() => navigation.navigate('Provider', { providerId: provider.id })}
          />
        )
      }
    />
  );
}

function DashboardSkeleton() {
  return (
    <SkeletonGroup>
      <View style={styles.tiles}>
        {Array.from({ length: 3 }, (_, tileIndex) => (
          <Skeleton key={tileIndex} height={96} radius={radii.tile} style={styles.tile} />
        ))}
      </View>
      <Skeleton width="45%" height={24} />
      <Skeleton height={156} radius={radii.card} />
      <Skeleton width="30%" height={24} />
      <Skeleton height={240} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
});
