import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

interface ListGroupProps extends PropsWithChildren {
  title?: string;
  /** Places the rows directly on the parent, without a card. */
  plain?: boolean;
}

/** Rows separated by dividers. */
export function ListGroup({ title, plain, children }: ListGroupProps) {
  const rows = Children.map(Children.toArray(children), (row, rowIndex) => (
    <>
      {rowIndex > 0 && <Divider />}
      {row}
    </>
  ));

  return (
    <View style={styles.group}>
      {title ? (
        <Text role="heading" variant="label" weight="semibold" color="textSecondary">
          {title}
        </Text>
      ) : null}
      {plain ? (
        <View>{rows}</View>
      ) : (
        <Card padding={0}>
          <View style={styles.rows}>{rows}</View>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  rows: { paddingVertical: spacing.xs, paddingHorizontal: spacing.lg },
});
