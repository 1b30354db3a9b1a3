import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { PlanDetail } from '../../../api';
import { ActivityChooser } from '../../../components/activityChooser/ActivityChooser';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { stateImages } from '../../../theme';
import { Section } from '../../activity/components/Section';
import { ProposalCard } from './ProposalCard';

interface ProposalsSectionProps {
  plan: PlanDetail;
}

export function ProposalsSection({ plan }: ProposalsSectionProps) {
  const navigation = useNavigation();
  const [isChoosing, setIsChoosing] = useState(false);
  const isEmpty = plan.items.length === 0;
  const firstActivity = plan.items.find(({ activity }) => activity)?.activity;
  // Members can live in different cities, so the search starts where the plan takes place.
  const searchLocation = firstActivity
    ? { lat: firstActivity.lat, lng: firstActivity.lng, label: firstActivity.title }
    : undefined;
  const addAction = { label: 'Add an idea', onPress: () => setIsChoosing(true) };

  return (
    <Section title="Vote on ideas" action={isEmpty ? undefined : addAction}>
      {plan.items.map((item) => (
        <ProposalCard key={item.id} plan={plan} item={item} />
      ))}
      {isEmpty && (
        <EmptyState
          compact
          image={stateImages.noPlans}
          title="No ideas yet"
          message="Add a few, then vote."
        >
          <Button {...addAction} />
        </EmptyState>
      )}
      <ActivityChooser
        visible={isChoosing}
        title="Add an idea"
        searchLocation={searchLocation}
        onClose={() => setIsChoosing(false)}
        onChoose={({ id }) =>
          navigation.navigate('AddToPlan', {
            activityId: id,
            plan: { id: plan.id, date: plan.date },
          })
        }
      />
    </Section>
  );
}
