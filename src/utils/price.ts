import { getLocales } from 'expo-localization';

/** 100 for USD, 1 for JPY. */
export function getMinorUnitsPerUnit(currency: string): number {
  const { maximumFractionDigits = 2 } = new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency,
  }).resolvedOptions();
  return 10 ** maximumFractionDigits;
}

function formatCurrency(amount: number, options: Intl.NumberFormatOptions): string {
  return new Intl.NumberFormat(getLocales()[0].languageTag, {
    style: 'currency',
    ...options,
  }).format(amount);
}

/** An exact amount for totals and receipts: "$24.00". */
export function formatAmount(minorUnits: number, currency: string): string {
  return formatCurrency(minorUnits / getMinorUnitsPerUnit(currency), { currency });
}

/** A short price for cards: "Free", "$12", "$12.50". */
export function formatPrice(minorUnits: number, currency: string): string {
  if (minorUnits === 0) {
    return 'Free';
  }
  const amount = minorUnits / getMinorUnitsPerUnit(currency);
  return formatCurrency(amount, {
    currency,
    minimumFractionDigits: Number.isInteger(amount) ? 0 : undefined,
  });
}
