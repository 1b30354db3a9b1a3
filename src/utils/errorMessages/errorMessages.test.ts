import { ApiError } from '../../services/httpClient';
import { getErrorMessage } from '.';

test('a known code has its own text', () => {
  expect(getErrorMessage(new ApiError({ code: 'activity_not_found' }))).toBe(
    'This activity is no longer listed.',
  );
});

test.each([new ApiError({ code: 'new_code', message: 'lat=91' }), new TypeError('lat=91')])(
  'the technical message of %p is never shown',
  (error) => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
  },
);
