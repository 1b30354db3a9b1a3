import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { GuestState } from '../../../components/GuestState';
import { IconButton } from '../../../components/IconButton';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useAuth } from '../../../contexts/AuthContext';
import { usePlans } from '../../../hooks/usePlans';
import { stateImages } from '../../../theme';
import { PlanCard, PlanCardsSkeleton } from './PlanCard';

const headerProps = { largeTitle: true, title: 'Plans', subtitle: 'Decide together' };

export function PlansScreen() {
  const { isSignedIn } = useAuth();

  if (isSignedIn) {
    return <OwnPlans />;
  }
  return (
    <Screen {...headerProps} scrollable>
      <GuestState
        image={stateImages.noPlans}
        title="Plan days out together"
        message="Sign in to gather ideas with friends and family, and let everyone vote."
      />
    </Screen>
  );
}

function OwnPlans() {
  const navigation = useNavigation();
  const plansQuery = usePlans();
  const openEditor = () => navigation.navigate('PlanEditor');
  const openCodeEntry = () => navigation.navigate('JoinPlan');

  return (
    <Screen
      {...headerProps}
      actions={
        <>
          <IconButton icon="key-outline" label="Join with a code" onPress={openCodeEntry} />
          <IconButton icon="plus" label="New plan" variant="primary" onPress={openEditor} />
        </>
      }
    >
      <PagedList
        query={plansQuery}
        renderItem={(plan) => <PlanCard plan={plan} />}
        skeleton={<PlanCardsSkeleton />}
        emptyState={
          <EmptyState
            image={stateImages.noPlans}
            title="No plans yet"
            message="Gather a few ideas, invite friends and family, and let everyone vote."
          >
            <Button label="Start a plan" onPress={openEditor} />
            <Button label="I have an invite code" variant="secondary" onPress={openCodeEntry} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
