import { StyleSheet, View } from 'react-native';

import type { ActivityCard as Card, ManagedSession } from '../../../api';
import { ActivityCard } from '../../../components/activity/ActivityCard';
import { describeActivity } from '../../../components/activity/describeActivity';
import type { PagedQuery } from '../../../components/PagedList';
import { Text } from '../../../components/Text';
import { ActivityHeading } from '../../activity/components/ActivityHeading';
import { ActivityStats } from '../../activity/components/ActivityStats';
import { AmenitiesSection } from '../../activity/components/AmenitiesSection';
import { ExpandableText } from '../../activity/components/ExpandableText';
import { LocationSection } from '../../activity/components/LocationSection';
import { ScheduleSection } from '../../activity/components/ScheduleSection';
import { TicketCovers } from '../../activity/components/TicketCovers';
import type { ActivityValues } from '../form/values';

interface ActivityPreviewProps {
  card: Card;
  values: ActivityValues;
  sessionsQuery: PagedQuery<ManagedSession>;
}

/** The family's card and detail sections, filled from the form. */
export function ActivityPreview({ card, values, sessionsQuery }: ActivityPreviewProps) {
  const { address, description, openingHours, ticketCovers } = values;

  return (
    <>
      <Caption text="In search results" />
      <View accessible role="summary" aria-label={describeActivity(card).accessibilityLabel}>
        <View aria-hidden style={styles.inertCard}>
          <ActivityCard activity={card} />
        </View>
      </View>
      <Caption text="On its own page" />
      <ActivityHeading activity={card} />
      <ActivityStats activity={card} />
      <ExpandableText text={description.trim()} />
      <TicketCovers text={ticketCovers.trim()} />
      <AmenitiesSection amenities={card.amenities} />
      <ScheduleSection activity={{ ...card, openingHours }} sessionsQuery={sessionsQuery} />
      <LocationSection activity={{ ...card, address }} />
    </>
  );
}

function Caption({ text }: { text: string }) {
  return (
    <Text role="heading" variant="label" weight="semibold" color="textSecondary">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  inertCard: { pointerEvents: 'none' },
});
