import { fireEvent, screen } from '@testing-library/react-native';
import { buildThread } from '../../dev/api-server/features/mail/builders';
import type { ApiServer } from '../../dev/api-server/server';
import { getButton } from '../support/queries';
import { advanceTime, renderApp } from '../support/renderApp';

async function openUncachedThread(overrideThreadRoute: (server: ApiServer) => void) {
  await renderApp({
    threads: [buildThread({ subject: 'Budget', snippet: 'The figures are attached' })],
    beforeLaunch: ({ server }) => overrideThreadRoute(server),
  });
  const nativeEvent = { actionName: 'activate' };
  fireEvent(screen.getByText('Budget'), 'accessibilityAction', { nativeEvent });
  await advanceTime();
}

it("shows the row's subject and snippet while the thread loads", async () => {
  await openUncachedThread(server =>
    server.overrideRoute('GET /threads/{threadId}', () => new Promise(() => {})),
  );

  expect(screen.getByRole('heading', { name: 'Budget' })).toBeVisible();
  expect(screen.getByText('The figures are attached')).toBeVisible();
});

it('offers Retry instead of the snippet when the thread request fails', async () => {
  await openUncachedThread(server =>
    server.failRoute('GET /threads/{threadId}', 500, 'internal_error'),
  );

  expect(getButton('Retry')).toBeVisible();
  expect(screen.queryByText('The figures are attached')).toBeNull();
});

it('prefetches the thread of a rendered row that the offline download omits', async () => {
  const threads = Array.from({ length: 6 }, (_value, index) =>
    buildThread({ threadId: `thread-${index}` }),
  );
  const { server } = await renderApp({
    threads,
    beforeLaunch: context =>
      context.server.overrideRoute('GET /threads/offline', () => ({ items: [], nextCursor: null })),
  });

  await advanceTime(1_000);

  const requests = server.getRequests('GET /threads/{threadId}');
  expect(requests.map(({ params }) => params.threadId)).toContain('thread-0');
});
