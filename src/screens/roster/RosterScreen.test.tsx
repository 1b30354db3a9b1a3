import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Roster } from '../../api';
import { buildUser } from '../../testing/accountBuilders';
import { buildManagedSession } from '../../testing/listingBuilders';
import { getRequests, matchPath, mockApi } from '../../testing/mockApi';
import { renderScreen } from '../../testing/renderScreen';
import { buildRoster, buildRosterEntry } from '../../testing/rosterBuilders';
import { RosterScreen } from './RosterScreen';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const CHECK_IN_PATH = '/sessions/session-1/check-ins/booking-1';
const MESSAGES_PATH = '/sessions/session-1/messages';
const CANCEL_PATH = '/sessions/session-1/cancel';

async function renderRoster(overrides: Partial<Roster> = {}, status = 200) {
  mockApi.onGet(matchPath('/sessions/session-1/roster')).reply(status, buildRoster(overrides));
  return renderScreen(RosterScreen, { user: buildUser(), params: { sessionId: 'session-1' } });
}

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function typeText(label: string, text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

function findCheckbox() {
  return screen.findByRole('checkbox', { name: 'Check in Sofía Reyes' });
}

function getBodies(path: string) {
  return getRequests(path).map((request) => JSON.parse(request.data));
}

describe('check-in', () => {
  test('shows before the server answers', async () => {
    mockApi.onPut(matchPath(CHECK_IN_PATH)).reply(() => new Promise(() => undefined));
    await renderRoster();

    fireEvent.press(await findCheckbox());

    expect(await screen.findByText('2 of 2 checked in')).toBeOnTheScreen();
  });

  test('is reverted after a refusal', async () => {
    mockApi.onPut(matchPath(CHECK_IN_PATH)).reply(404, { code: 'booking_not_found', message: '' });
    await renderRoster();

    fireEvent.press(await findCheckbox());

    expect(await screen.findByText('That booking has been canceled.')).toBeOnTheScreen();
    expect(await screen.findByText('0 of 2 checked in')).toBeOnTheScreen();
  });

  test('is undone by a second press', async () => {
    mockApi.onDelete(matchPath(CHECK_IN_PATH)).reply(204);
    await renderRoster({ entries: [buildRosterEntry({ checkedInAt: '2030-03-19T15:00:00Z' })] });

    fireEvent.press(await findCheckbox());

    expect(await screen.findByText('0 of 2 checked in')).toBeOnTheScreen();
    expect(getRequests(CHECK_IN_PATH).map((request) => request.method)).toEqual(['delete']);
  });

  test('is disabled offline', async () => {
    await renderRoster();
    await findCheckbox();

    act(() => onlineManager.setOnline(false));

    expect(await findCheckbox()).toBeDisabled();
  });
});

describe('cancelling', () => {
  async function openCancellation() {
    await renderRoster();
    await pressButton('Session actions');
    await pressButton('Cancel session');
  }

  test('needs a reason', async () => {
    await openCancellation();

    await pressButton('Continue');

    expect(await screen.findByText('Tell families why.')).toBeOnTheScreen();
  });

  test('sends the reason after the confirmation', async () => {
    mockApi.onPost(matchPath(CANCEL_PATH)).reply(204);
    await openCancellation();
    await typeText('Reason', ' Rain ');
    await pressButton('Continue');

    await pressButton('Cancel and refund');

    await waitFor(() => expect(getBodies(CANCEL_PATH)).toEqual([{ reason: 'Rain' }]));
  });

  test('is not offered once the session has started', async () => {
    await renderRoster({ session: buildManagedSession({ isEditable: false }) });

    await pressButton('Session actions');

    expect(screen.getByText(/once it has started/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Cancel session' })).toBeNull();
  });
});

describe('a message', () => {
  async function writeToAllFamilies() {
    await renderRoster();
    await pressButton('Message all families');
    await typeText('Your message', 'Bring boots');
  }

  test('keeps its id on a retry', async () => {
    mockApi.onPost(matchPath(MESSAGES_PATH)).networkError();
    await writeToAllFamilies();
    await pressButton('Send');
    await screen.findByRole('alert');

    await pressButton('Send');

    const [firstBody, secondBody] = getBodies(MESSAGES_PATH);
    expect(secondBody).toEqual(firstBody);
  });

  test('gets a new id when its text is sent a second time', async () => {
    mockApi.onPost(matchPath(MESSAGES_PATH)).reply(200, {});
    await writeToAllFamilies();
    await pressButton('Send');
    await screen.findByText('Message sent');

    await pressButton('Message all families');
    await typeText('Your message', 'Bring boots');
    await pressButton('Send');

    const [firstBody, secondBody] = getBodies(MESSAGES_PATH);
    expect(secondBody.clientMessageId).not.toBe(firstBody.clientMessageId);
  });

  test('keeps its draft when the sheet closes', async () => {
    await writeToAllFamilies();
    await pressButton('Close');

    await pressButton('Message all families');

    expect(screen.getByDisplayValue('Bring boots')).toBeOnTheScreen();
  });
});

test('Message opens the conversation with the family', async () => {
  const { onNavigate } = await renderRoster();
  await pressButton(/^Sofía Reyes/);

  await pressButton('Message');

  expect(onNavigate).toHaveBeenCalledWith('Conversation', { userId: 'family-1' });
});

test('Call dials the number on the booking', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderRoster();
  await pressButton(/^Sofía Reyes/);

  await pressButton(/^Call/);

  expect(openUrl).toHaveBeenCalledWith('tel:3125550142');
});

test('a cancelled session says so', async () => {
  await renderRoster({}, 404);

  expect(await screen.findByText('This session is off the schedule')).toBeOnTheScreen();
});
