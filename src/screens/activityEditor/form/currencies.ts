import { getLocales } from 'expo-localization';

interface CurrencyDetails {
  name: string;
  /** What people type beside an amount, in upper case, other than the currency's code. */
  symbols: string[];
  /** PayPal rejects decimals in these currencies. */
  isWholeAmountOnly?: boolean;
}

/** The currencies that PayPal can charge, in display order. */
export const currencyDetails: Record<string, CurrencyDetails> = {
  USD: { name: 'US dollar', symbols: ['$', 'US$'] },
  EUR: { name: 'Euro', symbols: ['€'] },
  GBP: { name: 'British pound', symbols: ['£'] },
  AUD: { name: 'Australian dollar', symbols: ['$', 'A$'] },
  CAD: { name: 'Canadian dollar', symbols: ['$', 'C$', 'CA$'] },
  CZK: { name: 'Czech koruna', symbols: ['KČ'] },
  DKK: { name: 'Danish krone', symbols: ['KR'] },
  HKD: { name: 'Hong Kong dollar', symbols: ['$', 'HK$'] },
  HUF: { name: 'Hungarian forint', symbols: ['FT'], isWholeAmountOnly: true },
  ILS: { name: 'Israeli shekel', symbols: ['₪'] },
  JPY: { name: 'Japanese yen', symbols: ['¥', '円'], isWholeAmountOnly: true },
  MXN: { name: 'Mexican peso', symbols: ['$', 'MX$'] },
  TWD: { name: 'New Taiwan dollar', symbols: ['$', 'NT$'], isWholeAmountOnly: true },
  NZD: { name: 'New Zealand dollar', symbols: ['$', 'NZ$'] },
  NOK: { name: 'Norwegian krone', symbols: ['KR'] },
  PHP: { name: 'Philippine peso', symbols: ['₱'] },
  PLN: { name: 'Polish złoty', symbols: ['ZŁ'] },
  SGD: { name: 'Singapore dollar', symbols: ['$', 'S$'] },
  SEK: { name: 'Swedish krona', symbols: ['KR'] },
  CHF: { name: 'Swiss franc', symbols: ['FR'] },
  THB: { name: 'Thai baht', symbols: ['฿'] },
};

export function getDefaultCurrency(): string {
  const { currencyCode } = getLocales()[0];
  return currencyCode && currencyCode in currencyDetails ? currencyCode : 'USD';
}
