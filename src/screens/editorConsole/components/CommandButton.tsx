import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../../../components/Button';
import { useIsNarrowForText } from '../../../hooks/useIsNarrowForText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { spacing } from '../../../theme';

/** The list's notice that explains the disabled buttons. */
export const OFFLINE_MESSAGE = 'Connect to make changes.';

/** A card's button for a write, which is disabled offline. */
export function CommandButton({ disabled, ...buttonProps }: ButtonProps) {
  const isOnline = useIsOnline();

  return <Button compact variant="secondary" disabled={disabled || !isOnline} {...buttonProps} />;
}

export function CommandRow({ children }: PropsWithChildren) {
  const isStacked = useIsNarrowForText();

  return (
    <View style={styles.row}>
      {Children.map(children, (button) => (
        <View style={[styles.cell, isStacked && styles.stackedCell]}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '40%' },
  stackedCell: { flexBasis: '100%' },
});
