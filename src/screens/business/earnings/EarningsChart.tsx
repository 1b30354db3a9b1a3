import { View } from 'react-native';

import type { CurrencyEarnings, DailyEarnings } from '../../../api';
import { StatusPill } from '../../../components/StatusPill';
import { Text } from '../../../components/Text';
import { createStyles, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { formatAmount } from '../../../utils/price';

interface EarningsChartProps {
  earnings: CurrencyEarnings;
}

const CHART_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;
const WEEK_DAY_COUNT = 7;

export function EarningsChart({ earnings }: EarningsChartProps) {
  const styles = useStyles();
  const { days, currency, netCents, changePercent } = earnings;
  const maxCents = Math.max(1, ...days.map((day) => day.netCents));
  const isWeek = days.length === WEEK_DAY_COUNT;

  return (
    <View style={styles.chart}>
      <View style={styles.summary}>
        <Text variant="title">{formatAmount(netCents, currency)}</Text>
        {changePercent ? <ChangePill percent={changePercent} isWeek={isWeek} /> : null}
      </View>
      <View style={[styles.bars, isWeek && styles.weekGap]}>
        {days.map((day) => (
          <View
            key={day.date}
            accessible
            role="img"
            aria-label={`${formatDate(day.date)}: ${formatAmount(day.netCents, currency)}`}
            style={[
              styles.bar,
              day === days.at(-1) && styles.todayBar,
              { height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * day.netCents) / maxCents) },
            ]}
          />
        ))}
      </View>
      <DateAxis days={days} isWeek={isWeek} />
    </View>
  );
}

function ChangePill({ percent, isWeek }: { percent: number; isWeek: boolean }) {
  const styles = useStyles();
  const isIncrease = percent > 0;

  return (
    <StatusPill
      tone={isIncrease ? 'success' : 'neutral'}
      icon={isIncrease ? 'arrow-up' : 'arrow-down'}
      label={`${Math.abs(percent)}% ${isIncrease ? 'more' : 'less'} than ${isWeek ? 'last week' : 'before'}`}
      style={styles.pill}
    />
  );
}

/** Names each day of a week, and only the ends of a longer period. */
function DateAxis({ days, isWeek }: { days: DailyEarnings[]; isWeek: boolean }) {
  const styles = useStyles();
  const today = days.at(-1);
  const labelledDays = days.filter((day, index) => isWeek || index === 0 || day === today);

  return (
    <View aria-hidden style={[styles.axis, styles.weekGap]}>
      {labelledDays.map((day) => (
        <Text
          key={day.date}
          variant="caption"
          align="center"
          weight={day === today ? 'semibold' : 'regular'}
          color={day === today ? 'text' : 'textMuted'}
          maxFontSizeMultiplier={1}
          style={isWeek && styles.weekLabel}
        >
          {formatDate(day.date, isWeek ? 'EEE' : 'MMM d')}
        </Text>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: { gap: spacing.sm, paddingBottom: spacing.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  pill: { alignSelf: 'center' },
  bars: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  weekGap: { gap: spacing.sm },
  bar: { flex: 1, borderRadius: spacing.sm, backgroundColor: colors.primary, opacity: 0.3 },
  todayBar: { opacity: 1 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  weekLabel: { flex: 1 },
}));
