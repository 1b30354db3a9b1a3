import type { ChildProfile } from '../../api';
import {
  amenityDetails,
  categoryDetails,
  participantLabels,
  settingDetails,
} from '../../utils/activityLabels';
import { formatDate } from '../../utils/dates';
import { formatDistance } from '../../utils/distance';
import { joinDetails } from '../../utils/text';
import { formatTripDates } from '../../utils/trips';
import {
  formatAgeInMonths,
  formatAgeInYears,
  formatMaxPrice,
  relativeDateLabels,
} from './filterLabels';
import { type SearchFilters, toggleValue } from './filters';

type ListField = 'childId' | 'age' | 'ageMonths' | 'participants' | 'amenities' | 'category';
type ListElement<Field extends ListField> = NonNullable<SearchFilters[Field]>[number];

export interface ActiveFilter {
  key: string;
  label: string;
  /** The filters without this one. */
  remainingFilters: SearchFilters;
}

/** One entry for each chosen value, in the order of the filter sheet. */
export function listActiveFilters(
  filters: SearchFilters,
  currency: string,
  children: ChildProfile[] = [],
): ActiveFilter[] {
  return [
    listDateFilters(filters),
    listChildFilters(filters, children),
    listAgeFilters(filters),
    describeValues(filters, 'participants', (participant) => participantLabels[participant]),
    describeValue(filters, 'radiusKm', formatDistance),
    describeValue(filters, 'maxPriceCents', (maxPrice) => formatMaxPrice(maxPrice, currency)),
    describeValue(filters, 'setting', (setting) => settingDetails[setting].label),
    describeValues(filters, 'amenities', (amenity) => amenityDetails[amenity].label),
    describeValues(filters, 'category', (category) => categoryDetails[category].label),
  ].flat();
}

/** The line under the search text: "This weekend · Mia, Leo", or the place without a person. */
export function summarizeFilters(
  filters: SearchFilters,
  children: ChildProfile[],
  placeLabel: string,
): string {
  const names = listChildFilters(filters, children).map(({ label }) => label);
  if (filters.participants?.includes('pregnancy')) {
    names.push(participantLabels.pregnancy);
  }
  return joinDetails(listDateFilters(filters)[0]?.label, names.join(', ') || placeLabel);
}

function listDateFilters(filters: SearchFilters): ActiveFilter[] {
  return [
    ...describeValue(filters, 'when', (when) => relativeDateLabels[when]),
    ...describeValue(filters, 'date', formatDate),
    ...describeValue(filters, 'trip', formatTripDates),
  ];
}

function listChildFilters(filters: SearchFilters, children: ChildProfile[]): ActiveFilter[] {
  return describeValues(
    filters,
    'childId',
    (childId) => children.find(({ id }) => id === childId)?.nickname ?? '',
  );
}

export function listAgeFilters(filters: SearchFilters): ActiveFilter[] {
  return [
    ...describeValues(filters, 'ageMonths', formatAgeInMonths),
    ...describeValues(filters, 'age', formatAgeInYears),
  ];
}

function describeValue<Field extends keyof SearchFilters>(
  filters: SearchFilters,
  field: Field,
  formatLabel: (value: NonNullable<SearchFilters[Field]>) => string,
): ActiveFilter[] {
  const value = filters[field];
  const remainingFilters = { ...filters, [field]: undefined };
  return value === undefined ? [] : [{ key: field, label: formatLabel(value), remainingFilters }];
}

function describeValues<Field extends ListField>(
  filters: SearchFilters,
  field: Field,
  formatLabel: (value: ListElement<Field>) => string,
): ActiveFilter[] {
  const values: ListElement<Field>[] = filters[field] ?? [];
  return values.map((value) => ({
    key: `${field}:${value}`,
    label: formatLabel(value),
    remainingFilters: { ...filters, [field]: toggleValue(values, value) },
  }));
}
