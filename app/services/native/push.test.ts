import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createPushService } from './push';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const mockedNotifee = jest.mocked(notifee);
const REFERENCE = { id: 'notice-1', type: 'inquiry', refId: 'thread-1' } as const;
const NOTICE = { ...REFERENCE, title: 'Question from Meera Nair', body: 'Any <500 g?' };

function setAuthorization(authorizationStatus: AuthorizationStatus) {
  mockedNotifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
}

function emitEvent(source: 'onForegroundEvent' | 'onBackgroundEvent', type = EventType.PRESS) {
  const [listener] = mockedNotifee[source].mock.lastCall;
  listener({ type, detail: { notification: { data: REFERENCE } } });
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

it.each([
  ['NOT_DETERMINED', 'undetermined'],
  ['DENIED', 'denied'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
] as const)('maps the authorization %s to %s', async (statusName, expectedPermission) => {
  setAuthorization(AuthorizationStatus[statusName]);

  expect(await createPushService().getPermission()).toBe(expectedPermission);
});

describe('showLocal', () => {
  it('shows nothing when the permission is denied', async () => {
    setAuthorization(AuthorizationStatus.DENIED);

    await createPushService().showLocal(NOTICE);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  it.each([
    ['android', 'Any &lt;500 g?'],
    ['ios', 'Any <500 g?'],
  ] as const)('on %s, passes the body as "%s"', async (os, body) => {
    jest.replaceProperty(Platform, 'OS', os);
    setAuthorization(AuthorizationStatus.AUTHORIZED);

    await createPushService().showLocal(NOTICE);

    expect(notifee.displayNotification).toHaveBeenCalledWith(expect.objectContaining({ body }));
  });
});

describe('onMessage', () => {
  it('reports a tap once when it arrives as two events', () => {
    const handler = jest.fn();
    createPushService().onMessage(handler);

    emitEvent('onBackgroundEvent');
    emitEvent('onForegroundEvent');

    expect(handler.mock.calls).toEqual([[REFERENCE]]);
  });

  it('holds a tap until there is a handler', () => {
    const handler = jest.fn();
    const push = createPushService();
    emitEvent('onForegroundEvent');

    push.onMessage(handler);

    expect(handler).toHaveBeenCalledWith(REFERENCE);
  });

  it('reports the tap that launched the app on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockedNotifee.getInitialNotification.mockResolvedValue({ notification: { data: REFERENCE } });
    const handler = jest.fn();

    createPushService().onMessage(handler);

    await waitFor(() => expect(handler).toHaveBeenCalledWith(REFERENCE));
  });

  it('ignores a dismissal', () => {
    const handler = jest.fn();
    createPushService().onMessage(handler);

    emitEvent('onBackgroundEvent', EventType.DISMISSED);

    expect(handler).not.toHaveBeenCalled();
  });
});
