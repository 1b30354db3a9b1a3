import { fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '../../../testing/accountBuilders';
import { renderScreen } from '../../../testing/renderScreen';
import { QuickFilters } from './QuickFilters';

test('the children’s chip searches for what suits all of them', async () => {
  const children = [
    { id: 'child-1', nickname: 'Mia', birthYear: 2022, birthMonth: null },
    { id: 'child-2', nickname: 'Leo', birthYear: 2026, birthMonth: 8 },
  ];
  const { onNavigate } = await renderScreen(QuickFilters, { user: buildUser({ children }) });

  fireEvent.press(screen.getByRole('button', { name: 'For Mia and Leo' }));

  expect(onNavigate).toHaveBeenCalledWith('Search', {
    filters: { childId: ['child-1', 'child-2'] },
  });
});

test('a due date adds a search for pregnancy', async () => {
  const user = buildUser({ dueDate: '2099-04-05' });
  const { onNavigate } = await renderScreen(QuickFilters, { user });

  fireEvent.press(screen.getByRole('button', { name: 'For pregnancy' }));

  expect(onNavigate).toHaveBeenCalledWith('Search', { filters: { participants: ['pregnancy'] } });
});

test('a passed due date adds no chip', async () => {
  await renderScreen(QuickFilters, { user: buildUser({ dueDate: '2020-04-05' }) });

  expect(screen.queryByRole('button', { name: 'For pregnancy' })).toBeNull();
});
