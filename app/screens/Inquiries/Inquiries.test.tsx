import { screen } from '@testing-library/react-native';

import { buildThread, openTab, pressButton, renderApp } from '../../../dev/testing';

it('lists only the threads of the selected status', async () => {
  await renderApp({
    threads: [buildThread(), buildThread({ customerName: 'Rohan Gupta', status: 'Resolved' })],
  });
  await openTab('Inquiries');

  await pressButton('Resolved');

  expect(await screen.findByText('Rohan Gupta')).toBeOnTheScreen();
  expect(screen.queryByText('Meera Nair')).not.toBeOnTheScreen();
});

it('marks the vendor’s own last message', async () => {
  await renderApp({ threads: [buildThread({ lastMessage: { from: 'vendor', text: 'Yes.' } })] });

  await openTab('Inquiries');

  expect(await screen.findByText('You: Yes.')).toBeOnTheScreen();
});

it('raises the tab badge on a live event', async () => {
  const { server } = await renderApp({ threads: [buildThread()] });
  await screen.findByLabelText('Inquiries, 1 waiting');
  const thread = buildThread();

  server.state.threads.push(thread);
  server.live.publishEvent({ type: 'thread', id: thread.id });

  expect(await screen.findByLabelText('Inquiries, 2 waiting')).toBeOnTheScreen();
});

it('opens on the open threads from the Dashboard’s Unread tile', async () => {
  await renderApp({ threads: [buildThread()] });
  await openTab('Inquiries');
  await pressButton('Resolved');
  await openTab('Dashboard');

  await pressButton(/Unread/);

  expect(await screen.findByText('Meera Nair')).toBeOnTheScreen();
});
