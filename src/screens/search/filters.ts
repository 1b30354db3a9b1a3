import type { Amenity, Category, ChildProfile, Participant, RelativeDate } from '../../api';
import { MAX_SEARCH_TEXT_LENGTH, type SearchCriteria } from '../../hooks/useSearch';
import type { Coordinate } from '../../services/map/types';
import type { TripDates } from '../../utils/trips';

/** An absent field does not filter. */
export interface SearchFilters {
  when?: RelativeDate;
  /** A chosen day, as "2027-07-02"; never set together with `when`. */
  date?: string;
  /** Never set together with `when` or `date`. */
  trip?: TripDates;
  childId?: string[];
  /** In years. */
  age?: number[];
  ageMonths?: number[];
  participants?: Participant[];
  /** Defaults to the search location's radius. */
  radiusKm?: number;
  maxPriceCents?: number;
  setting?: 'indoor' | 'outdoor';
  category?: Category[];
  amenities?: Amenity[];
}

export interface SearchArea extends Coordinate {
  radiusKm: number;
}

export function buildSearchCriteria(
  text: string,
  { date, trip, ...filters }: SearchFilters,
  area: SearchArea,
): SearchCriteria {
  return {
    ...filters,
    lat: area.lat,
    lng: area.lng,
    radiusKm: filters.radiusKm ?? area.radiusKm,
    q: [...text.trim()].slice(0, MAX_SEARCH_TEXT_LENGTH).join('') || undefined,
    fromDate: date ?? trip?.fromDate,
    toDate: date ?? trip?.toDate,
  };
}

/** The server refuses the id of a child who was removed, or of any child after sign-out. */
export function omitUnknownChildren(
  filters: SearchFilters,
  children: ChildProfile[],
): SearchFilters {
  const childId = filters.childId?.filter((chosenId) => children.some(({ id }) => id === chosenId));
  return { ...filters, childId: childId?.length ? childId : undefined };
}

/** Counts code points, as the server does. */
export function isSearchTextTooLong(text: string): boolean {
  return [...text.trim()].length > MAX_SEARCH_TEXT_LENGTH;
}

/** Adds `value` to `values` or removes it. An empty result is undefined, which does not filter. */
export function toggleValue<Value>(values: Value[] | undefined, value: Value): Value[] | undefined {
  const nextValues = values?.includes(value)
    ? values.filter((other) => other !== value)
    : [...(values ?? []), value];
  return nextValues.length > 0 ? nextValues : undefined;
}

/** Removes everything that narrows the results; a radius above `defaultRadiusKm` stays. */
export function clearNarrowingFilters(
  { radiusKm }: SearchFilters,
  defaultRadiusKm: number,
): SearchFilters {
  return radiusKm !== undefined && radiusKm > defaultRadiusKm ? { radiusKm } : {};
}
