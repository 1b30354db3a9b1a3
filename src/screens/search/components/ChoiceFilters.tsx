import { Chip, ChipGroup } from '../../../components/Chip';
import { SegmentedControl } from '../../../components/SegmentedControl';
import {
  allAmenities,
  allCategories,
  amenityDetails,
  categoryDetails,
  settingDetails,
} from '../../../utils/activityLabels';
import { formatMaxPrice } from '../filterLabels';
import { toggleValue } from '../filters';
import { type FilterFieldProps, FilterGroup } from './FilterGroup';

interface CostFilterProps extends FilterFieldProps {
  currency: string;
}

const MAX_PRICE_OPTIONS = [undefined, 0, 1500, 3000];

const SETTING_OPTIONS = [
  { value: 'either', label: 'Either' },
  { value: 'indoor', label: settingDetails.indoor.label },
  { value: 'outdoor', label: settingDetails.outdoor.label },
] as const;

export function CostFilter({ filters, onChange, currency }: CostFilterProps) {
  return (
    <FilterGroup title="Cost per ticket">
      <ChipGroup>
        {MAX_PRICE_OPTIONS.map((maxPriceCents) => (
          <Chip
            key={maxPriceCents ?? 'any'}
            label={maxPriceCents === undefined ? 'Any' : formatMaxPrice(maxPriceCents, currency)}
            selected={maxPriceCents === filters.maxPriceCents}
            onPress={() => onChange({ maxPriceCents })}
          />
        ))}
      </ChipGroup>
    </FilterGroup>
  );
}

export function SettingFilter({ filters, onChange }: FilterFieldProps) {
  return (
    <FilterGroup title="Setting">
      <SegmentedControl
        label="Indoor or outdoor"
        options={SETTING_OPTIONS}
        value={filters.setting ?? 'either'}
        onChange={(value) => onChange({ setting: value === 'either' ? undefined : value })}
      />
    </FilterGroup>
  );
}

export function AmenityFilter({ filters, onChange }: FilterFieldProps) {
  return (
    <FilterGroup title="Amenities">
      <ChipGroup>
        {allAmenities.map((amenity) => (
          <Chip
            key={amenity}
            label={amenityDetails[amenity].shortLabel}
            accessibilityLabel={amenityDetails[amenity].label}
            icon={amenityDetails[amenity].icon}
            selected={filters.amenities?.includes(amenity)}
            onPress={() => onChange({ amenities: toggleValue(filters.amenities, amenity) })}
          />
        ))}
      </ChipGroup>
    </FilterGroup>
  );
}

export function CategoryFilter({ filters, onChange }: FilterFieldProps) {
  return (
    <FilterGroup title="Categories">
      <ChipGroup>
        {allCategories.map((category) => (
          <Chip
            key={category}
            label={categoryDetails[category].label}
            selected={filters.category?.includes(category)}
            onPress={() => onChange({ category: toggleValue(filters.category, category) })}
          />
        ))}
      </ChipGroup>
    </FilterGroup>
  );
}
