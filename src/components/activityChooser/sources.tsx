import { useState } from 'react';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useProviderActivities } from '../../hooks/useProvider';
import { useRecentActivities } from '../../hooks/useRecentActivities';
import { useSavedActivities } from '../../hooks/useSavedActivities';
import {
  MAX_SEARCH_TEXT_LENGTH,
  type SearchCriteria,
  useSearchResults,
} from '../../hooks/useSearch';
import { stateImages } from '../../theme';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { TextField } from '../TextField';
import { ChoiceList, type ChoiceProps, PagedChoiceList } from './ChoiceList';

interface PersonalChoicesProps extends ChoiceProps {
  onOpenSearch: () => void;
}

export function SavedChoices({ onOpenSearch, ...choiceProps }: PersonalChoicesProps) {
  return (
    <PagedChoiceList
      query={useSavedActivities()}
      emptyState={
        <EmptyState
          compact
          image={stateImages.noSaved}
          title="Nothing saved yet"
          message="Tap the heart on an activity to keep it here."
        >
          <Button label="Search activities" variant="tinted" onPress={onOpenSearch} />
        </EmptyState>
      }
      {...choiceProps}
    />
  );
}

export function RecentChoices({ onOpenSearch, ...choiceProps }: PersonalChoicesProps) {
  return (
    <ChoiceList
      activities={useRecentActivities()}
      emptyState={
        <EmptyState
          compact
          image={stateImages.noActivities}
          title="Nothing viewed yet"
          message="Activities you open will show up here."
        >
          <Button label="Search activities" variant="tinted" onPress={onOpenSearch} />
        </EmptyState>
      }
      {...choiceProps}
    />
  );
}

export function ProviderChoices({
  providerId,
  ...choiceProps
}: ChoiceProps & { providerId: string }) {
  return (
    <PagedChoiceList
      query={useProviderActivities(providerId)}
      emptyState={
        <EmptyState
          compact
          image={stateImages.noActivities}
          title="Nothing published yet"
          message="Publish an activity and it will show up here."
        />
      }
      {...choiceProps}
    />
  );
}

export function SearchChoices({ area, ...choiceProps }: ChoiceProps & { area: SearchCriteria }) {
  const [text, setText] = useState('');
  const resultsQuery = useSearchResults({
    ...area,
    q: useDebouncedValue(text.trim()) || undefined,
  });

  return (
    <>
      <TextField
        hideLabel
        label="Search activities"
        placeholder="Search activities"
        icon="magnify"
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
      />
      <PagedChoiceList
        query={resultsQuery}
        emptyState={
          <EmptyState
            compact
            image={stateImages.noResults}
            title="Nothing found nearby"
            message="Try a different word or location."
          />
        }
        {...choiceProps}
      />
    </>
  );
}
