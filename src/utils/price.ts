import { getLocales } from 'expo-localization';

/**
 * Of the currencies that the server accepts, only JPY has no minor unit. Intl cannot supply this:
 * its display digits differ from ISO 4217 for HUF on some phones.
 */
export function getMinorUnitsPerUnit(currency: string): number {
  return currency === 'JPY' ? 1 : 100;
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
