import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import type { SearchFilters } from '../filters';

/** The props of each part of the filter sheet. */
export interface FilterFieldProps {
  filters: SearchFilters;
  /** Receives only the changed fields. */
  onChange: (changes: SearchFilters) => void;
}

interface FilterGroupProps extends PropsWithChildren {
  title: string;
  detail?: string;
}

export function FilterGroup({ title, detail, children }: FilterGroupProps) {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <View style={styles.heading}>
        <Text role="heading" weight="semibold">
          {title}
        </Text>
        {detail ? (
          <Text variant="label" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
