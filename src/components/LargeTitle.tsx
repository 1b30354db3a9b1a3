import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

interface LargeTitleProps {
  title: string;
  /** The small line above the title. */
  overline?: string;
  actions?: ReactNode;
}

/** A longer title, such as a name that a user typed, would fill a small screen at the large size. */
const MAX_LARGE_TITLE_LENGTH = 32;

export function LargeTitle({ title, overline, actions }: LargeTitleProps) {
  const variant = title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title';

  return (
    <View style={styles.row}>
      <View style={styles.titles}>
        {overline ? (
          <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {overline}
          </Text>
        ) : null}
        <Text role="heading" variant={variant} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flexGrow: 1, flexShrink: 1 },
});
