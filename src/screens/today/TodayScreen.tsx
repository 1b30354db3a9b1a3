import { StyleSheet, View } from 'react-native';

import { ActivityRowsSkeleton } from '../../components/activity/ActivityRow';
import { PartyMatchCard } from '../../components/activity/PartyMatchCard';
import { Card } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useSearchLocation } from '../../contexts/SearchLocationContext';
import { spacing } from '../../theme';
import { getPlaceName } from '../../utils/trips';
import { NoMatches } from './components/NoMatches';
import { TodayOptions } from './components/TodayOptions';
import { SOON_HOUR_COUNT, useTodayState } from './useTodayState';

const SOON_LABEL = `Next ${SOON_HOUR_COUNT} hours`;
const REST_OF_DAY_LABEL = 'Rest of today';

export function TodayScreen() {
  const { location } = useSearchLocation();
  const state = useTodayState();
  const { party, matchesQuery, isRestOfDay, setIsRestOfDay } = state;
  const childIds = party.children.map(({ id }) => id);
  const isEmpty = matchesQuery.data?.pages[0]?.items.length === 0;

  const header = (
    <View style={styles.header}>
      <TodayOptions state={state} />
      {!isEmpty && (
        <SectionHeader
          large
          title={isRestOfDay ? REST_OF_DAY_LABEL : SOON_LABEL}
          action={{
            label: isRestOfDay ? SOON_LABEL : REST_OF_DAY_LABEL,
            onPress: () => setIsRestOfDay(!isRestOfDay),
          }}
        />
      )}
    </View>
  );

  return (
    <Screen title="Today" subtitle={`Near ${getPlaceName(location)}`}>
      <PagedList
        query={matchesQuery}
        header={header}
        renderItem={(match) => <PartyMatchCard match={match} childIds={childIds} />}
        emptyState={<NoMatches state={state} />}
        skeleton={
          <Card>
            <ActivityRowsSkeleton />
          </Card>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xl },
});
