import { formatPrice, getMinorUnitsPerUnit } from '../../../utils/price';
import { currencyDetails } from './currencies';

type ParsedPrice =
  { priceCents: number; error?: undefined } | { priceCents?: undefined; error: string };

const MAX_PRICE_CENTS = 100_000_000;
const FORMAT_MESSAGE = 'Enter a price like 12 or 12.50.';

const AMOUNT_WITH_SYMBOL = /^([^\d.,]*)([\d.,]*\d)[.,]?-?([^\d.,]*)\.?$/;
/** "1.200" is 1200 in Germany and 1.2 in the US. */
const AMBIGUOUS_AMOUNT = /^[1-9]\d{0,2}\.\d{3}$/;
/** Each captures the whole part and the decimals. */
const AMOUNT_FORMATS = [
  /^(\d*)(?:[.,](\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{1,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2}))?$/,
];

/** Reads a price as people type it: "12", "12,50", "$12", "1,200". An empty text is free. */
export function parsePrice(text: string, currency: string): ParsedPrice {
  // A space or an apostrophe is a thousands separator only before exactly three digits.
  const normalizedText = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/(\d)[ '’](?=\d{3}(?!\d))/g, '$1')
    .trim();
  if (normalizedText === '' || normalizedText === 'FREE') {
    return { priceCents: 0 };
  }
  const [, prefix = '', amount, suffix = ''] = AMOUNT_WITH_SYMBOL.exec(normalizedText) ?? [];
  if (!amount) {
    return { error: FORMAT_MESSAGE };
  }
  const symbols = [prefix.trim(), suffix.trim()].filter(Boolean);
  const otherSymbol = symbols.find((symbol) => !isSymbolOf(symbol, currency));
  if (!otherSymbol) {
    return parseAmount(amount, currency);
  }
  return Object.keys(currencyDetails).some((code) => isSymbolOf(otherSymbol, code))
    ? { error: `The currency is ${currency}. Change it, or remove “${otherSymbol}”.` }
    : { error: FORMAT_MESSAGE };
}

function isSymbolOf(symbol: string, currency: string): boolean {
  return symbol === currency || Boolean(currencyDetails[currency]?.symbols.includes(symbol));
}

function parseAmount(amount: string, currency: string): ParsedPrice {
  if (AMBIGUOUS_AMOUNT.test(amount)) {
    return { error: `Do you mean ${amount.replace('.', '')} or ${amount.slice(0, -1)}?` };
  }
  const match = AMOUNT_FORMATS.map((format) => format.exec(amount)).find(Boolean);
  if (!match) {
    return { error: FORMAT_MESSAGE };
  }
  const [, wholePart = '', decimals = ''] = match;
  const units = Number(wholePart.replace(/\D/g, ''));
  const hundredths = Number(decimals.padEnd(2, '0'));
  if (hundredths > 0 && currencyDetails[currency]?.isWholeAmountOnly) {
    return { error: `PayPal only charges whole amounts in ${currency}.` };
  }
  const priceCents = units * getMinorUnitsPerUnit(currency) + hundredths;
  return priceCents > MAX_PRICE_CENTS
    ? { error: `The highest price is ${formatPrice(MAX_PRICE_CENTS, currency)}.` }
    : { priceCents };
}

/** The inverse of `parsePrice`. */
export function formatPriceText(priceCents: number, currency: string): string {
  const amount = priceCents / getMinorUnitsPerUnit(currency);
  return priceCents === 0 ? '' : amount.toFixed(Number.isInteger(amount) ? 0 : 2);
}
