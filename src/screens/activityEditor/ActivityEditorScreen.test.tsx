import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../testing/accountBuilders';
import { pressAndroidBack } from '../../testing/androidBack';
import { buildManagedActivity, buildManagedSession } from '../../testing/listingBuilders';
import { getRequests, matchPath, mockApi } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { ActivityEditorScreen } from './ActivityEditorScreen';
import { buildDraftKey, storeDraft } from './draftStorage';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'request-1' }));

const user = buildUser();
const ACTIVITY_PATH = '/activities/activity-1';

async function renderNewActivity() {
  await renderScreen(ActivityEditorScreen, { user });
  await screen.findByLabelText('Title');
}

async function renderActivity(overrides = {}, step = 'basics', sessions = []) {
  mockApi.onGet(matchPath(`/me${ACTIVITY_PATH}`)).reply(200, buildManagedActivity(overrides));
  mockApi.onGet(matchPath(`/me${ACTIVITY_PATH}/sessions`)).reply(200, { items: sessions });
  await renderScreen(ActivityEditorScreen, { user, params: { activityId: 'activity-1', step } });
  await screen.findByRole('tab', { name: 'Sessions', selected: step === 'sessions' });
}

async function openSession(overrides) {
  await renderActivity({ status: 'published' }, 'sessions', [buildManagedSession(overrides)]);
  await pressButton(/^Tue, Mar 19/);
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await screen.findByDisplayValue(text);
}

function getLastBody(path) {
  return JSON.parse(getRequests(path).at(-1).data);
}

describe('a draft', () => {
  test('is saved on the way to the next step', async () => {
    mockApi.onPost(matchPath('/activities')).reply(201, buildManagedActivity());
    await renderNewActivity();
    await typeText('Price per ticket', '12,50');

    await pressButton('Next');

    await screen.findByText('Show it off');
    expect(getLastBody('/activities')).toMatchObject({
      priceCents: 1250,
      clientRequestId: 'request-1',
    });
  });

  test('is saved by the Android back button', async () => {
    mockApi.onPost(matchPath('/activities')).reply(201, buildManagedActivity());
    await renderNewActivity();
    await typeText('Title', 'Tiny Tunes');

    await pressAndroidBack();

    await screen.findByText('Draft saved');
    expect(getLastBody('/activities')).toMatchObject({ title: 'Tiny Tunes' });
  });

  test('stays on a step that has a wrong value', async () => {
    await renderNewActivity();
    await typeText('Price per ticket', 'twelve');

    await pressButton('Next');

    expect(await screen.findByText('Enter a price like 12 or 12.50.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Price per ticket')).toHaveDisplayValue('twelve');
  });

  test('continues offline', async () => {
    onlineManager.setOnline(false);
    await renderNewActivity();
    await typeText('Title', 'Tiny Tunes');

    await pressButton('Next');

    expect(await screen.findByText('Show it off')).toBeOnTheScreen();
    expect(getRequests('/activities')).toEqual([]);
  });

  test('continues after a failed save, and says that it failed', async () => {
    mockApi.onPost(matchPath('/activities')).networkError();
    await renderNewActivity();
    await typeText('Title', 'Tiny Tunes');

    await pressButton('Next');

    await screen.findByText('Show it off');
    expect(screen.getByText(/^We can’t reach Puddlehop/)).toBeOnTheScreen();
  });

  test('leaves the phone once the server has it', async () => {
    mockApi.onPost(matchPath('/activities')).reply(201, buildManagedActivity());
    await renderNewActivity();
    await typeText('Title', 'Tiny Tunes');

    await pressButton('Save draft');

    await screen.findByText('Draft saved');
    expect(await AsyncStorage.getAllKeys()).not.toContainEqual(
      expect.stringMatching('activityDraft'),
    );
  });

  test('restores unsaved values over the server’s', async () => {
    const draft = { requestId: 'request-0', step: 'basics', unsavedValues: { price: 'twelve' } };
    await storeDraft(buildDraftKey({ userId: user.id, activityId: 'activity-1' }), draft);

    await renderActivity();

    expect(screen.getByLabelText('Price per ticket')).toHaveDisplayValue('twelve');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Little Dino Diggers');
  });

  test('of another user is not restored', async () => {
    const draft = { requestId: 'request-0', step: 'basics', unsavedValues: { title: 'Private' } };
    await storeDraft(buildDraftKey({ userId: 'other-user' }), draft);

    await renderNewActivity();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  });
});

describe('a published activity', () => {
  test('is not saved by a change of step', async () => {
    await renderActivity({ status: 'published' });
    await typeText('Title', 'Big Dino Diggers');

    await userEvent.press(screen.getByRole('tab', { name: 'Photos' }));

    await screen.findByText('Show it off');
    expect(getRequests(ACTIVITY_PATH)).toEqual([]);
  });

  test('shows the server’s field error at its field on another step', async () => {
    const body = { code: 'invalid_request', message: '', fields: { priceCents: 'too high' } };
    mockApi.onPatch(matchPath(ACTIVITY_PATH)).reply(422, body);
    await renderActivity({ status: 'published' }, 'photos');

    await pressButton('Save changes');

    expect(await screen.findByText('PayPal can’t charge this price.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Price per ticket')).toHaveDisplayValue('12');
  });

  test('leaves unchanged participants to follow the ages', async () => {
    mockApi.onPatch(matchPath(ACTIVITY_PATH)).reply(200, buildManagedActivity());
    await renderActivity({ status: 'published' });
    await typeText('Oldest age', '9');

    await pressButton('Save changes');

    await screen.findByText('Changes saved');
    expect(getLastBody(ACTIVITY_PATH)).not.toHaveProperty('participants');
  });
});

describe('a session', () => {
  test('keeps at least its booked seats', async () => {
    await openSession({ booked: 5 });

    await typeText('Seats per session', '4');

    expect(await screen.findByText('Keep at least the 5 seats already booked.')).toBeOnTheScreen();
  });

  test('with bookings offers no removal', async () => {
    await openSession({ booked: 5 });

    expect(screen.getByText(/^A session with bookings can’t be removed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove this session' })).toBeNull();
  });

  test('explains a removal that later bookings prevent', async () => {
    const body = { code: 'session_has_bookings', message: '' };
    mockApi.onDelete(matchPath('/sessions/session-1')).reply(409, body);
    await openSession();
    await userEvent.press(screen.getByRole('radio', { name: 'This and later' }));

    await pressButton('Remove this and later sessions');
    await pressButton('Remove');

    expect(await screen.findByText(/so nothing was removed/)).toBeOnTheScreen();
  });

  test('sends only what changed', async () => {
    mockApi.onPatch(matchPath('/sessions/session-1')).reply(200, { items: [] });
    await openSession();
    await pressButton('More seats');

    await pressButton('Save session');

    await waitFor(() =>
      expect(getLastBody('/sessions/session-1')).toEqual({ scope: 'single', capacity: 13 }),
    );
  });
});

test('a deleted activity says so', async () => {
  const body = { code: 'activity_not_found', message: '' };
  mockApi.onGet(matchPath(`/me${ACTIVITY_PATH}`)).reply(404, body);

  await renderScreen(ActivityEditorScreen, { user, params: { activityId: 'activity-1' } });

  expect(await screen.findByText('This activity is gone')).toBeOnTheScreen();
});
