import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ResolvedLocation } from '../api';
import { useLocationSuggestions, useResolveLocation } from '../hooks/useLocations';
import { spacing } from '../theme';
import { getErrorMessage } from '../utils/errorMessages';
import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { TextField } from './TextField';

interface LocationFieldProps {
  onSelect: (location: ResolvedLocation) => void;
  autoFocus?: boolean;
}

const LABEL = 'ZIP code or city';
const MAX_TEXT_LENGTH = 200;

/** A postal code or city input that suggests matches, and resolves the text on submit. */
export function LocationField({ onSelect, autoFocus }: LocationFieldProps) {
  const [text, setText] = useState('');
  const suggestions = useLocationSuggestions(text);
  const resolveMutation = useResolveLocation();
  const hasText = text.trim() !== '';

  function handleChangeText(newText: string) {
    setText(newText);
    resolveMutation.reset();
  }

  function submitText() {
    if (hasText) {
      resolveMutation.mutate(text, { onSuccess: (location) => onSelect(location) });
    }
  }

  return (
    <View style={styles.container}>
      <TextField
        label={LABEL}
        hideLabel
        placeholder={LABEL}
        icon="magnify"
        value={text}
        error={resolveMutation.error ? getErrorMessage(resolveMutation.error) : undefined}
        maxLength={MAX_TEXT_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="go"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={submitText}
        trailing={
          hasText && (
            <Button
              label="Go"
              variant="link"
              compact
              loading={resolveMutation.isPending}
              onPress={submitText}
            />
          )
        }
      />
      {suggestions.length > 0 && (
        <ListGroup>
          {suggestions.map((suggestion) => (
            <ListRow
              key={`${suggestion.label} ${suggestion.postalCode}`}
              title={suggestion.label}
              subtitle={suggestion.postalCode ?? undefined}
              leading={<IconCircle icon="map-marker-outline" tone="info" size={32} />}
              onPress={() => onSelect(suggestion)}
            />
          ))}
        </ListGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
