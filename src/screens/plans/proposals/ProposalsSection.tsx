import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { PlanDetail } from '../../../api';
import { ActivityChooser } from '../../../components/activityChooser/ActivityChooser';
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

  return (
    <Section
      title="Vote on ideas"
      action={{ label: 'Add an idea', onPress: () => setIsChoosing(true) }}
    >
      {plan.items.map((item) => (
        <ProposalCard key={item.id} plan={plan} item={item} />
      ))}
      {plan.items.length === 0 && (
        <EmptyState
          compact
          image={stateImages.noPlans}
          title="No ideas yet"
          message="Add an activity or two, and everyone can vote."
        />
      )}
      <ActivityChooser
        visible={isChoosing}
        title="Add an idea"
        onClose={() => setIsChoosing(false)}
        onChoose={({ id }) => navigation.navigate('AddToPlan', { activityId: id, planId: plan.id })}
      />
    </Section>
  );
}
