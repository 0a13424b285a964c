import { act, screen } from '@testing-library/react-native';
import { ACADEMY, buildAcademyReplies, buildSession } from './support/academy-replies';
import { renderApp } from './support/render-app';

test('Home shows a new class within a minute', async () => {
  const replies = buildAcademyReplies({ sessions: [buildSession({ startTime: '12:00' })] });
  await renderApp({ replies });
  await screen.findByText('12:00');

  Object.assign(replies, buildAcademyReplies({ sessions: [buildSession({ startTime: '15:00' })] }));
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText('15:00')).toBeVisible();
});

test('the panel shows a new join request within ten seconds', async () => {
  const replies = buildAcademyReplies({ role: 'owner' });
  await renderApp({ path: '/painel', replies });
  await screen.findByText('Membros');

  const academies = [{ ...ACADEMY, pendingCount: 1 }];
  Object.assign(replies, buildAcademyReplies({ role: 'owner', academies }));
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(screen.getByText('1 pedido')).toBeVisible();
});
