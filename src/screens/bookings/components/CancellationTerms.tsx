import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { formatVenueTime, getVenueDate } from '../../../utils/venueTime';
import { preventLineBreaks } from '../../../utils/text';

interface CancellationTermsProps {
  cancellableUntil: string;
  isFree: boolean;
}

export function CancellationTerms({ cancellableUntil, isFree }: CancellationTermsProps) {
  const date = formatDate(getVenueDate(cancellableUntil));
  const time = preventLineBreaks(formatVenueTime(cancellableUntil));

  return (
    <View accessible style={styles.row}>
      <Icon name="calendar-check-outline" color="success" />
      <View style={styles.texts}>
        <Text variant="label" weight="semibold">
          Free cancellation
        </Text>
        <Text variant="label" color="textSecondary">
          {isFree ? 'Cancel any time' : 'Full refund'} until {date} at {time}.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
