import type { ActivityDetail, SessionSummary } from '../../../api';
import { Notice } from '../../../components/Notice';
import type { PagedQuery } from '../../../components/PagedList';
import { formatDate } from '../../../utils/dates';
import type { Visit } from '../useVisit';
import { OpeningHours } from './OpeningHours';
import { Section } from './Section';
import { SessionList } from './SessionList';

interface ScheduleSectionProps {
  activity: Pick<ActivityDetail, 'id' | 'availability' | 'openingHours'> & { isBookable?: boolean };
  sessionsQuery: PagedQuery<SessionSummary>;
  visit?: Visit;
}

export function ScheduleSection({ activity, sessionsQuery, visit }: ScheduleSectionProps) {
  switch (activity.availability.kind) {
    case 'session':
    case 'fullyBooked':
      return (
        <Section
          title={
            visit?.fromDate ? `Sessions from ${formatDate(visit.fromDate, 'MMM d')}` : 'Sessions'
          }
          action={visit?.fromDate ? { label: 'All dates', onPress: visit.showAllDates } : undefined}
        >
          <SessionList
            // The list starts again at its first session.
            key={visit?.fromDate}
            fromDate={visit?.fromDate}
            query={sessionsQuery}
            activityId={activity.id}
            isBookable={activity.isBookable}
          />
        </Section>
      );
    case 'openNow':
    case 'opensLater':
      return (
        <Section title="Opening hours">
          <OpeningHours periods={activity.openingHours} />
        </Section>
      );
    case 'noDates':
      return (
        <Section title="Sessions">
          <Notice
            tone="neutral"
            icon="calendar-blank-outline"
            title="No upcoming dates"
            message="New dates will show here as soon as they’re listed."
          />
        </Section>
      );
  }
}
