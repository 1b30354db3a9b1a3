import type { ManagedActivity } from '../../../api';
import { formatCount } from '../../../utils/text';
import { describeMissingFields } from '../../activityEditor/form/serverErrors';

export function getActivityTitle({ title }: ManagedActivity): string {
  return title || 'Untitled activity';
}

export function describeSchedule({ openingHours, upcomingSessionCount }: ManagedActivity): string {
  if (openingHours.length > 0) {
    return 'Drop-in';
  }
  return upcomingSessionCount > 0 ? formatCount(upcomingSessionCount, 'session') : 'No dates';
}

/** One instruction for each thing that publishing still needs, such as "Add a title". */
export function listMissingDetails({ missingFields }: ManagedActivity): string[] {
  return Object.values(describeMissingFields(missingFields));
}
