import type { Alternatives } from '../../../api';
import { ActivityRowsSkeleton } from '../../../components/activity/ActivityRow';
import { PartyMatchCard } from '../../../components/activity/PartyMatchCard';
import { type QueryState, QueryView } from '../../../components/QueryView';
import { useBookingAlternatives } from '../../../hooks/useAlternatives';
import { Section } from '../../activity/components/Section';

interface AlternativesSectionProps {
  query: QueryState<Alternatives>;
  childIds?: string[];
}

/** Renders nothing when no nearby activity suits the party. */
export function AlternativesSection({ query, childIds }: AlternativesSectionProps) {
  if (query.data?.items.length === 0) {
    return null;
  }
  return (
    <Section title="Nearby at a similar time">
      <QueryView query={query} skeleton={<ActivityRowsSkeleton />} compact>
        {({ items }) =>
          items.map((match) => (
            <PartyMatchCard key={match.activity.id} match={match} childIds={childIds} />
          ))
        }
      </QueryView>
    </Section>
  );
}

export function BookingAlternatives({ bookingId }: { bookingId: string }) {
  return <AlternativesSection query={useBookingAlternatives(bookingId)} />;
}
