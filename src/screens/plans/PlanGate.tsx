import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { PlanDetail } from '../../api';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback, type QueryState } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { stateImages } from '../../theme';
import { isNotFoundError } from '../../utils/errorMessages';

interface PlanGateProps {
  /** The screen's title while there is no plan to show. */
  title: string;
  query: QueryState<PlanDetail>;
  skeleton?: ReactNode;
  children: (plan: PlanDetail) => ReactNode;
}

/** Renders `children` for a member, and otherwise a whole screen that says why not. */
export function PlanGate({ title, query, skeleton = <ListSkeleton />, children }: PlanGateProps) {
  const navigation = useNavigation();

  if (isNotFoundError(query.error)) {
    return (
      <Screen title={title} scrollable>
        <EmptyState
          image={stateImages.noResults}
          title="This plan is no longer available"
          message="It has been deleted, or you’re no longer a member. Your bookings still stand."
        >
          <Button label="Close" onPress={() => navigation.dispatch(StackActions.popToTop())} />
        </EmptyState>
      </Screen>
    );
  }
  if (!query.data) {
    return (
      <Screen title={title} scrollable>
        <QueryFallback query={query} skeleton={skeleton} />
      </Screen>
    );
  }
  return children(query.data);
}
