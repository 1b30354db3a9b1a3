import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '../../testing/accountBuilders';
import { matchPath, mockApi } from '../../testing/mockApi';
import { buildIdea } from '../../testing/postBuilders';
import { renderScreen } from '../../testing/renderScreen';
import { IdeaComposerScreen } from './IdeaComposerScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'request-1' }));

const TEXT = 'Build a fort from the sofa.';

test('an idea for plan members is sent without a position', async () => {
  mockApi.onPost(matchPath('/ideas')).reply(201, buildIdea());
  await renderScreen(IdeaComposerScreen, { user: buildUser() });

  fireEvent.changeText(screen.getByLabelText('Your idea'), TEXT);
  fireEvent.press(screen.getByText('My plans'));
  fireEvent.press(screen.getByRole('button', { name: 'Share idea' }));

  await screen.findByText('Your idea has been shared.');
  const body = JSON.parse(mockApi.history.post[0]?.data);
  expect(body.audience).toBe('planMembers');
  expect(body).not.toHaveProperty('lat');
});

test('editing the text keeps the idea’s city and activity', async () => {
  mockApi.onPatch(matchPath('/ideas/idea-1')).reply(200, buildIdea());
  await renderScreen(IdeaComposerScreen, { params: { idea: buildIdea() }, user: buildUser() });

  fireEvent.changeText(screen.getByLabelText('Your idea'), TEXT);
  fireEvent.press(screen.getByRole('button', { name: 'Save changes' }));

  await screen.findByText('Your idea has been updated.');
  expect(JSON.parse(mockApi.history.patch[0]?.data)).toEqual({ text: TEXT, photoUrls: [] });
});
