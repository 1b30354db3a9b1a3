import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ActivityCard } from '../../api';
import type { SearchLocation } from '../../contexts/SearchLocationContext';
import { spacing } from '../../theme';
import { SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../Sheet';
import { NearbyChoices } from './NearbyChoices';
import { ProviderChoices, RecentChoices, SavedChoices } from './sources';

interface ChooserContentProps {
  /** Where the search starts; by default the user's search location. */
  searchLocation?: SearchLocation;
  /** Offers this provider's activities in place of the saved ones. */
  providerId?: string;
  /** Shown as already added, and disabled. */
  addedIds?: string[];
  onChoose: (activity: ActivityCard) => void;
}

interface ActivityChooserProps extends ChooserContentProps {
  visible: boolean;
  title?: string;
  /** Also called before `onChoose`. */
  onClose: () => void;
}

type Source = 'provider' | 'saved' | 'recent' | 'search';

const SOURCE_LABELS: Record<Source, string> = {
  provider: 'Yours',
  saved: 'Saved',
  recent: 'Recent',
  search: 'Search',
};
const MIN_HEIGHT_RATIO = 0.7;

/** A sheet in which a signed-in user picks one activity: saved, recently viewed or by search. */
export function ActivityChooser({
  visible,
  title = 'Choose an activity',
  onClose,
  onChoose,
  ...contentProps
}: ActivityChooserProps) {
  function chooseActivity(activity: ActivityCard) {
    onClose();
    onChoose(activity);
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose}>
      <ChooserContent onChoose={chooseActivity} {...contentProps} />
    </Sheet>
  );
}

function ChooserContent({ searchLocation, providerId, ...choiceProps }: ChooserContentProps) {
  const firstSource = providerId ? 'provider' : 'saved';
  const sources: Source[] = [firstSource, 'recent', 'search'];
  const [source, setSource] = useState<Source>(firstSource);
  const openSearch = () => setSource('search');
  // The sheet would otherwise change its height with each source and each keystroke.
  const minHeight = useWindowDimensions().height * MIN_HEIGHT_RATIO;

  return (
    <View style={[styles.content, { minHeight }]}>
      <SegmentedControl
        label="Choose from"
        options={sources.map((value) => ({ value, label: SOURCE_LABELS[value] }))}
        value={source}
        onChange={setSource}
      />
      {source === 'provider' && providerId && (
        <ProviderChoices providerId={providerId} {...choiceProps} />
      )}
      {source === 'saved' && <SavedChoices onOpenSearch={openSearch} {...choiceProps} />}
      {source === 'recent' && <RecentChoices onOpenSearch={openSearch} {...choiceProps} />}
      {source === 'search' && <NearbyChoices initialLocation={searchLocation} {...choiceProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
