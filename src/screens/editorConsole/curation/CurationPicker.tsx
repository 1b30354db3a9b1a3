import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ChoiceProps } from '../../../components/activityChooser/ChoiceList';
import { SearchChoices } from '../../../components/activityChooser/sources';
import { Button } from '../../../components/Button';
import { LocationField } from '../../../components/LocationField';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { useOptionalSearchLocation } from '../../../contexts/SearchLocationContext';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { MAX_RADIUS_KM } from '../../search/radius';
import type { Region } from './curationForm';
import { TrendingChoices } from './TrendingChoices';

interface CurationPickerProps extends Required<ChoiceProps> {
  region?: Region | null;
  radiusKm?: number;
  onClose: () => void;
}

const SOURCE_OPTIONS = [
  { value: 'search', label: 'Search' },
  { value: 'trending', label: 'Trending' },
] as const;
const MIN_HEIGHT_RATIO = 0.7;

/** Unlike ActivityChooser, it stays open for several activities and suggests trending ones. */
export function CurationPicker({
  region,
  radiusKm = MAX_RADIUS_KM,
  onClose,
  ...choiceProps
}: CurationPickerProps) {
  const { location } = useOptionalSearchLocation();
  const [center, setCenter] = useState<Region | null>(region ?? location);
  const [source, setSource] = useState<'search' | 'trending'>('search');
  const minHeight = useWindowDimensions().height * MIN_HEIGHT_RATIO;
  const area = center && {
    lat: center.lat,
    lng: center.lng,
    radiusKm: Math.min(radiusKm, MAX_RADIUS_KM),
  };
  const Choices = source === 'search' ? SearchChoices : TrendingChoices;

  return (
    <Sheet
      visible
      title="Add activities"
      onClose={onClose}
      footer={
        <Button
          label={`Done · ${formatCount(choiceProps.addedIds.length, 'activity', 'activities')}`}
          onPress={onClose}
        />
      }
    >
      <View style={[styles.content, { minHeight }]}>
        {center && area ? (
          <>
            <SegmentedControl
              label="Choose from"
              options={SOURCE_OPTIONS}
              value={source}
              onChange={setSource}
            />
            <SectionHeader
              title={`Near ${center.label}`}
              action={{
                label: 'Change',
                accessibilityLabel: 'Change where to search',
                onPress: () => setCenter(null),
              }}
            />
            <Choices area={area} {...choiceProps} />
          </>
        ) : (
          <LocationField autoFocus onSelect={setCenter} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
