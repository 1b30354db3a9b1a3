import {
  amenityDetails,
  categoryDetails,
  participantLabels,
  settingDetails,
} from '../../utils/activityLabels';
import { formatDate } from '../../utils/dates';
import { formatDistance } from '../../utils/distance';
import {
  formatAgeInMonths,
  formatAgeInYears,
  formatMaxPrice,
  relativeDateLabels,
} from './filterLabels';
import { type SearchFilters, toggleValue } from './filters';

type ListField = 'age' | 'ageMonths' | 'participants' | 'amenities' | 'category';
type ListElement<Field extends ListField> = NonNullable<SearchFilters[Field]>[number];

export interface ActiveFilter {
  key: string;
  label: string;
  /** The filters without this one. */
  remainingFilters: SearchFilters;
}

/** One entry for each chosen value, in the order of the filter sheet. */
export function listActiveFilters(filters: SearchFilters, currency: string): ActiveFilter[] {
  return [
    describeValue(filters, 'when', (when) => relativeDateLabels[when]),
    describeValue(filters, 'date', formatDate),
    listAgeFilters(filters),
    describeValues(filters, 'participants', (participant) => participantLabels[participant]),
    describeValue(filters, 'radiusKm', formatDistance),
    describeValue(filters, 'maxPriceCents', (maxPrice) => formatMaxPrice(maxPrice, currency)),
    describeValue(filters, 'setting', (setting) => settingDetails[setting].label),
    describeValues(filters, 'amenities', (amenity) => amenityDetails[amenity].label),
    describeValues(filters, 'category', (category) => categoryDetails[category].label),
  ].flat();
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
