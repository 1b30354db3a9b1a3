import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';

/** Buttons that share a line, and wrap when their labels do not fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
