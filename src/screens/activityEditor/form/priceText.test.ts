import { formatPriceText, parsePrice } from './priceText';

test.each([
  ['12', 'USD', 1200],
  ['12.5', 'USD', 1250],
  ['12,50', 'USD', 1250],
  ['19.99', 'USD', 1999],
  ['.5', 'USD', 50],
  ['12.', 'USD', 1200],
  [' $ 12 ', 'USD', 1200],
  ['12 usd', 'USD', 1200],
  ['１２', 'USD', 1200],
  ['1,200', 'USD', 120_000],
  ['1,200.50', 'USD', 120_050],
  ['1.200,50 €', 'EUR', 120_050],
  ['1\u00a0200', 'CZK', 120_000],
  ['120,- kr.', 'DKK', 12_000],
  ['¥1,200', 'JPY', 1200],
  ['', 'USD', 0],
  ['Free', 'USD', 0],
])('reads %j in %s as %i minor units', (text, currency, expectedCents) => {
  expect(parsePrice(text, currency)).toEqual({ priceCents: expectedCents });
});

test.each(['twelve', '-5', '10-12', '12 50', '1,2,3', '0,500', '12k', '1e3', '$'])(
  'rejects the malformed price %j',
  (text) => {
    expect(parsePrice(text, 'USD').error).toBe('Enter a price like 12 or 12.50.');
  },
);

test('asks what an ambiguous separator means', () => {
  expect(parsePrice('1.200', 'USD').error).toBe('Do you mean 1200 or 1.20?');
});

test('rejects the symbol of another currency', () => {
  expect(parsePrice('£12', 'USD').error).toBe('The currency is USD. Change it, or remove “£”.');
});

test.each(['JPY', 'HUF', 'TWD'])('rejects decimals that PayPal cannot charge in %s', (currency) => {
  expect(parsePrice('12.50', currency).error).toMatch('whole amounts');
});

test('rejects a price above the limit', () => {
  expect(parsePrice('1000000.01', 'USD').error).toBe('The highest price is $1,000,000.');
});

test.each([
  [0, 'USD'],
  [1250, 'USD'],
  [120_000, 'HUF'],
  [1200, 'JPY'],
])('formats %i %s as a text that parses to the same amount', (priceCents, currency) => {
  expect(parsePrice(formatPriceText(priceCents, currency), currency)).toEqual({ priceCents });
});
