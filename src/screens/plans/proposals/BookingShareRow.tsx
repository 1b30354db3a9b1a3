import { StyleSheet, View } from 'react-native';

import type { PlanItemDetail } from '../../../api';
import { SwitchRow } from '../../../components/form/SwitchRow';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useBookingShare } from '../../../hooks/usePlanItems';
import { spacing } from '../../../theme';

interface BookingShareRowProps {
  item: PlanItemDetail;
}

export function BookingShareRow({ item }: BookingShareRowProps) {
  const { isShared, setIsShared } = useBookingShare(item);
  const isOnline = useIsOnline();

  return (
    <View style={styles.row}>
      <SwitchRow
        title="Show that I’ve booked"
        subtitle={isShared ? 'Members see only your name.' : 'Only you can see this for now.'}
        value={isShared}
        disabled={!isOnline}
        onChange={setIsShared}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The card's gap and padding already space the row.
  row: { marginVertical: -spacing.sm, paddingHorizontal: spacing.xs },
});
