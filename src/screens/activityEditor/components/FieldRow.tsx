import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../../theme';

const MIN_FIELD_WIDTH = 130;

/** Fields side by side, which stack when the text size leaves them no room. */
export function FieldRow({ children }: PropsWithChildren) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  field: { flexGrow: 1, flexShrink: 1 },
});
