import { useNavigation } from '@react-navigation/native';
import { addDays } from 'date-fns';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { stateImages } from '../../../theme';
import { toIsoDate } from '../../../utils/dates';
import { buildChildFilters, countChildren } from '../party';
import { SOON_HOUR_COUNT, type TodayState } from '../useTodayState';

interface NoMatchesProps {
  state: TodayState;
}

const EVENING_START_HOUR = 17;

export function NoMatches({ state }: NoMatchesProps) {
  const navigation = useNavigation();
  const { party, isRestOfDay, setIsRestOfDay } = state;
  const isEvening = new Date().getHours() >= EVENING_START_HOUR;
  const canLookLater = !isRestOfDay && !isEvening;

  function searchTomorrow() {
    const { childId, age, ageMonths } = buildChildFilters(party);
    navigation.navigate('Search', {
      filters: {
        date: toIsoDate(addDays(new Date(), 1)),
        childId,
        // A search filter lists each age once, also for twins.
        age: [...new Set(age)],
        ageMonths: [...new Set(ageMonths)],
      },
    });
  }

  return (
    <EmptyState compact image={stateImages.noBookings} {...describeState(state, isEvening)}>
      {canLookLater && <Button label="Look later today" onPress={() => setIsRestOfDay(true)} />}
      <Button
        label="See what’s on tomorrow"
        variant={canLookLater ? 'secondary' : 'primary'}
        onPress={searchTomorrow}
      />
    </EmptyState>
  );
}

function describeState({ party, isRestOfDay }: TodayState, isEvening: boolean) {
  if (isEvening) {
    return { title: 'That’s it for today', message: 'Get a head start on tomorrow instead.' };
  }
  return {
    title: isRestOfDay ? 'Nothing else today' : `Nothing in the next ${SOON_HOUR_COUNT} hours`,
    message:
      countChildren(party) > 1
        ? 'Nothing nearby suits every age. You may find more for one child at a time.'
        : 'Nothing suitable nearby has room.',
  };
}
