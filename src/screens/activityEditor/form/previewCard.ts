import type { ActivityCard, Availability, ManagedActivity, ManagedSession } from '../../../api';
import { isPregnancyOnly } from '../../../utils/ages';
import { MAX_AGES } from './ageText';
import { buildActivityChanges } from './requests';
import type { ActivityValues } from './values';

/** The card that valid `values` give once saved, or null while they lack something that it shows. */
export function buildPreviewCard(
  values: ActivityValues,
  activity: ManagedActivity | undefined,
  sessions: ManagedSession[],
): ActivityCard | null {
  const changes = buildActivityChanges(values);
  const hasAges = !isPregnancyOnly(values);
  const ageMinMonths = hasAges ? changes.ageMinMonths : 0;
  const ageMaxMonths = hasAges ? changes.ageMaxMonths : MAX_AGES.months;
  const { title, position, photoUrls } = values;

  if (
    !title.trim() ||
    !position ||
    !photoUrls[0] ||
    ageMinMonths === null ||
    ageMaxMonths === null
  ) {
    return null;
  }
  return {
    id: activity?.id ?? 'preview',
    ratingAvg: activity?.ratingAvg ?? 0,
    ratingCount: activity?.ratingCount ?? 0,
    ...changes,
    ...position,
    category: values.category ?? (hasAges ? 'playgroups' : 'pregnancy'),
    ageMin: Math.floor(ageMinMonths / 12),
    ageMax: Math.floor(ageMaxMonths / 12),
    ageMinMonths,
    ageMaxMonths,
    photoUrl: photoUrls[0],
    distanceKm: null,
    availability: getAvailability(changes.openingHours.length > 0, sessions),
  };
}

function getAvailability(isDropIn: boolean, sessions: ManagedSession[]): Availability {
  if (isDropIn) {
    return { kind: 'opensLater', startsAt: null, endsAt: null };
  }
  const nextSession = sessions.find((session) => session.isEditable && session.seatsLeft > 0);
  return nextSession
    ? { kind: 'session', startsAt: nextSession.startsAt, endsAt: nextSession.endsAt }
    : { kind: sessions.length > 0 ? 'fullyBooked' : 'noDates', startsAt: null, endsAt: null };
}
