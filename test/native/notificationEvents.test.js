import {setUpNotifications} from './doubles/notifee';

// Values of Notifee's `EventType`.
const DISMISSED = 0;
const PRESS = 1;
const ACTION_PRESS = 2;

const BUZZ_DETAIL = {
  notification: {id: 'buzz_peer-1', data: {peerId: 'peer-1', shownAt: '1'}},
  pressAction: {id: 'default'},
};
const BUZZ_PRESS = {type: PRESS, detail: BUZZ_DETAIL};
const BUZZ_PRESSED = {type: 'buzz_pressed', peerId: 'peer-1'};

/** Subscribes, and resolves the live list of events after the queued ones are delivered. */
async function collectEvents({notifications, clock}) {
  const events = [];
  notifications.subscribe(event => events.push(event));
  await clock.advance(0);
  return events;
}

test.each([
  ['android', 'emitInForeground'],
  ['android', 'emitInBackground'],
  ['ios', 'emitInForeground'],
])('reports a pressed buzz on %s through %s', async (platform, emitName) => {
  const phone = setUpNotifications({platform});
  const events = await collectEvents(phone);

  await phone[emitName](BUZZ_PRESS);

  expect(events).toEqual([BUZZ_PRESSED]);
});

test('reports each of two successive buzzes from one peer', async () => {
  const phone = setUpNotifications();
  const events = await collectEvents(phone);

  for (const body of ['First', 'Second']) {
    const buzz = {peerId: 'peer-1', title: 'Buzz', body, channelName: 'Buzzes'};
    await phone.notifications.showBuzz(buzz);
    const [notification] = phone.listDisplayed();
    phone.emitInForeground({type: PRESS, detail: {notification}});
    await phone.clock.advance(120000);
  }

  expect(events).toEqual([BUZZ_PRESSED, BUZZ_PRESSED]);
});

test('reports Stop from the background', async () => {
  const phone = setUpNotifications();
  const events = await collectEvents(phone);

  await phone.emitInBackground({
    type: ACTION_PRESS,
    detail: {notification: {id: 'radar'}, pressAction: {id: 'stop'}},
  });

  expect(events).toEqual([{type: 'stop_pressed'}]);
});

test.each([
  ['a dismissed buzz', {type: DISMISSED, detail: BUZZ_DETAIL}],
  ['a pressed radar status', {type: PRESS, detail: {notification: {data: {}}}}],
])('ignores %s', async (_, event) => {
  const phone = setUpNotifications();
  const events = await collectEvents(phone);

  await phone.emitInBackground(event);

  expect(events).toEqual([]);
});

test('delivers the press that launched the app after subscribing', async () => {
  const phone = setUpNotifications({initialNotification: BUZZ_DETAIL});
  await phone.clock.advance(0);

  expect(await collectEvents(phone)).toEqual([BUZZ_PRESSED]);
});

test('delivers the launching press once when it also arrives as an event', async () => {
  const phone = setUpNotifications({initialNotification: BUZZ_DETAIL});

  await phone.emitInBackground(BUZZ_PRESS);

  expect(await collectEvents(phone)).toEqual([BUZZ_PRESSED]);
});

test('ignores an old intent that Android replays from the recent apps', async () => {
  const {notification} = BUZZ_DETAIL;
  const phone = setUpNotifications({initialNotification: {notification}});

  expect(await collectEvents(phone)).toEqual([]);
});

test('stops reporting after unsubscribing', async () => {
  const {notifications, emitInBackground} = setUpNotifications();
  const listener = jest.fn();
  const unsubscribe = notifications.subscribe(listener);

  unsubscribe();
  await emitInBackground(BUZZ_PRESS);

  expect(listener).not.toHaveBeenCalled();
});
