import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createFakePush } from '../../../dev/fakes/push';
import {
  buildNotice,
  buildOrder,
  buildShop,
  pressButton,
  renderApp,
  type RenderOptions,
} from '../../../dev/testing';

const ORDER = buildOrder();
const NOTICE = buildNotice({ refId: ORDER.id });

/** Waits for the first list of notices, because only later ones cause alerts. */
async function renderNotifications(options?: RenderOptions) {
  const app = await renderApp(options);
  await pressButton('Notifications');
  await screen.findByText('No notifications yet');
  return app;
}

beforeEach(() => {
  AppState.currentState = 'active';
});

it('alerts with only a toast in the foreground', async () => {
  const { server, services } = await renderNotifications();

  server.live.publishNotice(NOTICE);

  expect(await screen.findByText('New order #1048 · Meera Nair')).toBeOnTheScreen();
  expect(services.push.shownNotices).toEqual([]);
});

describe('in the background', () => {
  beforeEach(() => {
    AppState.currentState = 'background';
  });

  it('shows a system notification without any request', async () => {
    const { server, services } = await renderNotifications();
    server.faults.delayRequests('GET /*path');

    server.live.publishNotice(NOTICE);

    await waitFor(() =>
      expect(services.push.shownNotices).toMatchObject([
        { title: 'New order #1048', body: 'Meera Nair' },
      ]),
    );
  });

  it('alerts once for each notice across a reconnect', async () => {
    const { server, services } = await renderNotifications();
    server.live.publishNotice(NOTICE);
    await screen.findByText(NOTICE.text);
    const missedNotice = buildNotice({ text: 'New order #1049' });

    server.live.dropConnections();
    server.live.publishNotice(missedNotice);

    await screen.findByText(missedNotice.text);
    await waitFor(() =>
      expect(services.push.shownNotices).toMatchObject([
        { id: NOTICE.id },
        { id: missedNotice.id },
      ]),
    );
  });

  it('lists but does not alert for a type that is switched off', async () => {
    const notificationPrefs = { ...buildShop().notificationPrefs, newOrder: false };
    const { server, services } = await renderNotifications({
      shop: buildShop({ notificationPrefs }),
    });

    server.live.publishNotice(NOTICE);

    expect(await screen.findByText(NOTICE.text)).toBeOnTheScreen();
    expect(services.push.shownNotices).toEqual([]);
  });
});

it('opens the record of a tapped notification', async () => {
  const { services } = await renderApp({ orders: [ORDER], notices: [NOTICE] });

  act(() => services.push.tapNotice(NOTICE));

  expect(await screen.findByRole('heading', { name: 'Order #1048' })).toBeOnTheScreen();
});

it('opens the record of the notification that launched the app', async () => {
  const push = createFakePush();
  push.tapNotice(NOTICE);

  await renderApp({ orders: [ORDER], notices: [NOTICE], services: { push } });

  expect(await screen.findByRole('heading', { name: 'Order #1048' })).toBeOnTheScreen();
});
