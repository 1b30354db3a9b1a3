import { formatAmount, formatPrice } from './price';

test.each([
  [0, 'USD', 'Free'],
  [1200, 'USD', '$12'],
  [1250, 'USD', '$12.50'],
  [123400, 'EUR', '€1,234'],
  [1200, 'JPY', '¥1,200'],
  [150000, 'HUF', 'HUF\u00A01,500'],
])('a price of %i minor units of %s reads %s', (minorUnits, currency, expected) => {
  expect(formatPrice(minorUnits, currency)).toBe(expected);
});

test('an amount keeps its decimals', () => {
  expect(formatAmount(2400, 'USD')).toBe('$24.00');
});
