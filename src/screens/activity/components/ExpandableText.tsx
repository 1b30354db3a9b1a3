import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../theme';

interface ExpandableTextProps {
  text: string;
}

const COLLAPSED_LINE_COUNT = 3;
const MAX_SHORT_TEXT_LENGTH = 220;

/** Collapses a long text behind a More button. Renders nothing for an empty one. */
export function ExpandableText({ text }: ExpandableTextProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_SHORT_TEXT_LENGTH;

  if (!text) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Text
        variant="label"
        color="textSecondary"
        numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
      </Text>
      {isLong && (
        <Touchable
          aria-expanded={isExpanded}
          hitSlop={spacing.md}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="label" weight="semibold" color="primary">
            {isExpanded ? 'Less' : 'More'}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  toggle: { alignSelf: 'flex-start' },
});
