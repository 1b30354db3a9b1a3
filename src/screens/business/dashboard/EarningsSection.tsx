import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Earnings } from '../../../api';
import { Card } from '../../../components/Card';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { type QueryState, QueryView } from '../../../components/QueryView';
import { SectionHeader } from '../../../components/SectionHeader';
import { Sheet } from '../../../components/Sheet';
import { Skeleton, SkeletonGroup } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radii, sizes, spacing } from '../../../theme';
import { formatAmount } from '../../../utils/price';
import { EarningsChart } from '../earnings/EarningsChart';
import { VerificationNotice } from '../earnings/VerificationNotice';

interface DayCountPickerProps {
  dayCount: number;
  onDayCountChange: (dayCount: number) => void;
}

interface EarningsSectionProps extends DayCountPickerProps {
  query: QueryState<Earnings>;
}

const DAY_COUNTS = [7, 14, 30];

export function EarningsSection({ query, ...pickerProps }: EarningsSectionProps) {
  const hasNoEarnings = query.data?.currencies.length === 0;

  return (
    <>
      <SectionHeader
        title="Earnings"
        trailing={!hasNoEarnings && <DayCountPicker {...pickerProps} />}
      />
      <QueryView
        compact
        query={query}
        skeleton={
          <SkeletonGroup>
            <Skeleton height={240} radius={radii.card} />
          </SkeletonGroup>
        }
      >
        {(earnings) => <EarningsCards earnings={earnings} />}
      </QueryView>
    </>
  );
}

function EarningsCards({ earnings }: { earnings: Earnings }) {
  const navigation = useNavigation();

  if (earnings.currencies.length === 0) {
    return (
      <Card>
        <ListRow
          icon="chart-bar"
          title="No earnings yet"
          subtitle="They appear here with your first paid booking."
        />
      </Card>
    );
  }
  return (
    <>
      {earnings.currencies.map((currencyEarnings) => (
        <Card key={currencyEarnings.currency}>
          <EarningsChart earnings={currencyEarnings} />
          <Divider />
          <ListRow
            title="Balance"
            value={formatAmount(currencyEarnings.owedCents, currencyEarnings.currency)}
            onPress={() => navigation.navigate('Earnings')}
          />
        </Card>
      ))}
      {!earnings.isVerified && <VerificationNotice />}
    </>
  );
}

function formatPeriod(dayCount: number): string {
  return `Last ${dayCount} days`;
}

function DayCountPicker({ dayCount, onDayCountChange }: DayCountPickerProps) {
  const [isOpen, setIsOpen] = useState(false);

  function selectDayCount(count: number) {
    setIsOpen(false);
    onDayCountChange(count);
  }

  return (
    <>
      <Touchable
        aria-label={`Earnings period, ${formatPeriod(dayCount)}`}
        onPress={() => setIsOpen(true)}
        style={styles.picker}
      >
        <Text variant="label" color="textSecondary">
          {formatPeriod(dayCount)}
        </Text>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
      <Sheet visible={isOpen} title="Earnings period" onClose={() => setIsOpen(false)}>
        <ChipGroup>
          {DAY_COUNTS.map((count) => (
            <Chip
              key={count}
              label={formatPeriod(count)}
              selected={count === dayCount}
              onPress={() => selectDayCount(count)}
            />
          ))}
        </ChipGroup>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  picker: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.sm,
  },
});
