import { fireEventAsync, screen } from '@testing-library/react-native';

import { matchPath, mockApi } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { EmailCodeScreen } from './EmailCodeScreen';

async function enterCode() {
  await renderScreen(EmailCodeScreen, { params: { email: 'nora@example.com' } });
  await fireEventAsync.changeText(await screen.findByLabelText('6-digit code'), '123456');
}

test('an incorrect code cannot be sent again', async () => {
  mockApi
    .onPost(matchPath('/auth/email/verify'))
    .reply(422, { code: 'code_incorrect', message: '' });

  await enterCode();

  await screen.findByText(/That code isn’t right/);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a code that did not reach the server can be sent again', async () => {
  mockApi.onPost(matchPath('/auth/email/verify')).networkError();

  await enterCode();

  await screen.findByText(/We can’t reach Puddlehop/);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});
