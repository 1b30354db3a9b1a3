import type { RelativeDate, ResultCount } from '../../api';
import { formatPrice } from '../../utils/price';
import { formatCount, formatNumber } from '../../utils/text';

export const relativeDateLabels: Record<RelativeDate, string> = {
  today: 'Today',
  weekend: 'This weekend',
};

export function formatAgeInYears(age: number): string {
  return age === 0 ? 'Under 1' : `Age ${age}`;
}

export function formatAgeInMonths(ageMonths: number): string {
  return ageMonths === 0 ? 'Newborn' : formatCount(ageMonths, 'month');
}

export function formatMaxPrice(maxPriceCents: number, currency: string): string {
  const price = formatPrice(maxPriceCents, currency);
  return maxPriceCents === 0 ? price : `Up to ${price}`;
}

/** "24", or "500+" when the server stopped counting. */
export function formatCappedNumber({ count, isCapped }: ResultCount): string {
  return formatNumber(count) + (isCapped ? '+' : '');
}

/** "1 activity", "24 activities", "500+ activities". */
export function formatResultCount(resultCount: ResultCount): string {
  return `${formatCappedNumber(resultCount)} ${resultCount.count === 1 ? 'activity' : 'activities'}`;
}
