import {setUpNotifications} from './doubles/notifee';

const BUZZ = {
  peerId: 'peer-1',
  title: 'sunny_dev buzzed you',
  body: 'Hi from row 3!',
  channelName: 'Buzzes',
};
const RADAR_STATUS = {
  title: 'Radar is on',
  body: '3 people nearby',
  stopLabel: 'Stop',
  channelName: 'Radar',
};
const RADAR_STOPPED = {
  title: 'Radar stopped',
  body: 'Your timer ended',
  channelName: 'Radar',
};

async function showBuzz(options, overrides) {
  const {notifications, listDisplayed, ...rest} = setUpNotifications(options);
  await notifications.showBuzz({...BUZZ, ...overrides});
  return {notification: listDisplayed()[0], ...rest};
}

describe('buzz', () => {
  test.each([
    ['android', '&lt;b&gt;Hi&lt;/b&gt; &amp;lt;3'],
    ['ios', '<b>Hi</b> &lt;3'],
  ])('markup stays text on %s', async (platform, expectedText) => {
    const text = '<b>Hi</b> &lt;3';

    const {notification} = await showBuzz(
      {platform},
      {title: text, body: text},
    );

    expect(notification).toMatchObject({
      title: expectedText,
      body: expectedText,
    });
  });

  test('is absent from the Android lock screen', async () => {
    const {notification, library} = await showBuzz();

    expect(notification.android.visibility).toBe(
      library.AndroidVisibility.SECRET,
    );
  });

  test('has no text on an iPhone that shows previews while locked', async () => {
    const {notification} = await showBuzz({platform: 'ios', showPreviews: 1});

    expect(notification).toMatchObject({title: BUZZ.title, body: ''});
  });

  test('uses a vibrating channel of high importance', async () => {
    const {notification, channels, library} = await showBuzz();

    expect(channels.get(notification.android.channelId)).toMatchObject({
      name: 'Buzzes',
      importance: library.AndroidImportance.HIGH,
      vibration: true,
    });
  });

  test('opens the app when pressed', async () => {
    const {notification} = await showBuzz();

    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  test('keeps the newest notification of each peer', async () => {
    const {notifications, listDisplayed} = setUpNotifications();

    await notifications.showBuzz({...BUZZ, body: 'First'});
    await notifications.showBuzz({...BUZZ, body: 'Second'});
    await notifications.showBuzz({...BUZZ, body: 'Other', peerId: 'peer-2'});

    expect(listDisplayed().map(({body}) => body)).toEqual(['Second', 'Other']);
  });
});

describe('radar status', () => {
  test("replaces the foreground service's notification", async () => {
    const {notifications, listDisplayed} = setUpNotifications();

    await notifications.showRadarStatus(RADAR_STATUS);

    expect(listDisplayed()).toMatchObject([
      {
        id: 'radar',
        android: {
          asForegroundService: false,
          channelId: 'radar',
          ongoing: true,
          smallIcon: 'ic_notification',
        },
      },
    ]);
  });

  test('has a Stop action that does not open the app', async () => {
    const {notifications, listDisplayed} = setUpNotifications();

    await notifications.showRadarStatus(RADAR_STATUS);

    expect(listDisplayed()[0].android.actions).toEqual([
      {title: 'Stop', pressAction: {id: 'stop'}},
    ]);
  });

  test('removes an earlier "stopped" notification', async () => {
    const {notifications, listDisplayed} = setUpNotifications();
    await notifications.showRadarStopped(RADAR_STOPPED);

    await notifications.showRadarStatus(RADAR_STATUS);

    expect(listDisplayed()).toMatchObject([{title: 'Radar is on'}]);
  });

  test('is cancelled without the "stopped" notification', async () => {
    const {notifications, listDisplayed} = setUpNotifications();
    await notifications.showRadarStatus(RADAR_STATUS);
    await notifications.showRadarStopped(RADAR_STOPPED);

    await notifications.cancelRadarStatus();

    expect(listDisplayed()).toMatchObject([{title: 'Radar stopped'}]);
  });

  test('is not shown on iOS', async () => {
    const {notifications, listDisplayed} = setUpNotifications({
      platform: 'ios',
    });

    await notifications.showRadarStatus(RADAR_STATUS);

    expect(listDisplayed()).toEqual([]);
  });
});

test('cancelAll removes a notification whose display is still pending', async () => {
  const {notifications, listDisplayed} = setUpNotifications();

  await Promise.all([notifications.showBuzz(BUZZ), notifications.cancelAll()]);

  expect(listDisplayed()).toEqual([]);
});

test('a failed display does not block the next', async () => {
  const {notifications, nativeModule, listDisplayed} = setUpNotifications();
  nativeModule.displayNotification.mockRejectedValueOnce(new Error('Failed'));
  await expect(notifications.showBuzz(BUZZ)).rejects.toThrow('Failed');

  await notifications.showBuzz(BUZZ);

  expect(listDisplayed()).toHaveLength(1);
});
