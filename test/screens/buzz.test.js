import {fireEvent, within} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {BUZZ_ALERT_INTERVAL_MS, BUZZ_TIMEOUT_MS} from '../../src/domain/limits';
import {peerDetailRequested} from '../../src/redux/app/appSlice';
import {selectBlocks} from '../../src/redux/blocks/blocksSlice';
import {selectRecentBuzzes} from '../../src/redux/buzzes/buzzesSlice';
import {receiveBuzz} from '../../src/redux/buzzes/receiveBuzz';
import {peersChanged} from '../../src/redux/radar/radarSlice';
import {buildPeer, buildPerson, DISCOVERY_MS} from '../support/peers';
import {advanceRendered, renderPhones} from '../support/renderPhones';
import {startSimulation} from '../support/startSimulation';

/** Renders a phone that lists the scripted peer `person_1`, who answers no buzz. */
async function renderPhone(options) {
  const simulation = startSimulation();
  const phone = await simulation.addPhone({isPro: true, ...options});
  const peer = buildPeer(1, phone.clock.getTimeMs());
  phone.dispatch(peersChanged({updatedPeers: [peer], removedPeerIds: []}));
  const [app] = await renderPhones(simulation, [phone]);
  const dispatch = action => app.perform(() => phone.dispatch(action));

  return {
    simulation,
    phone,
    app,
    dispatch,
    setInRange: isInRange =>
      dispatch(
        peersChanged({
          updatedPeers: isInRange ? [peer] : [],
          removedPeerIds: isInRange ? [] : [peer.peerId],
        }),
      ),
    receiveBuzzFrom: (index, text = 'Hi from row 3!') =>
      dispatch(
        receiveBuzz({
          person: buildPerson(index),
          senderTag: `tag_${index}`,
          text,
        }),
      ),
  };
}

async function renderPeerDetail(options) {
  const context = await renderPhone(options);
  await context.app.press(/^person_1/);
  return context;
}

async function renderBuzzSheet() {
  const context = await renderPeerDetail();
  await context.app.press('Buzz');
  return context;
}

describe('Peer Detail', () => {
  test('saves a person who has left', async () => {
    const {app, setInRange} = await renderPeerDetail();
    await setInRange(false);

    await app.press('Save contact');

    expect(app.getByRole('button', {name: 'View contact'})).toBeOnTheScreen();
  });

  test('repeats the name in the header once it scrolls out of view', async () => {
    const {app} = await renderPeerDetail();
    const nativeEvent = {contentOffset: {y: 300}};

    await app.perform(() =>
      fireEvent.scroll(app.getByText('Links'), {nativeEvent}),
    );

    expect(app.getAllByRole('heading', {name: 'person_1'})).toHaveLength(2);
  });

  test('disables Buzz when the person leaves', async () => {
    const {app, setInRange} = await renderPeerDetail();

    await setInRange(false);

    expect(app.getByRole('button', {name: 'Buzz'})).toBeDisabled();
  });

  test('leads a free user from Buzz to the Paywall', async () => {
    const {app} = await renderPeerDetail({isPro: false});

    await app.press('Buzz');

    expect(app.getByText('Restore purchases')).toBeOnTheScreen();
  });

  test('returns to an empty radar after a block', async () => {
    const {app} = await renderPeerDetail();
    await app.press('Block');

    await app.press('Block');

    expect(app.getByText('No one nearby yet')).toBeOnTheScreen();
  });

  test('explains a notification whose sender is no longer stored', async () => {
    const {app, dispatch} = await renderPhone();

    await dispatch(peerDetailRequested(buildPerson(9).peerId));

    expect(app.getByText('This card is gone')).toBeOnTheScreen();
  });
});

describe('sending a buzz', () => {
  test('starts from a shared interest', async () => {
    const {app} = await renderBuzzSheet();

    expect(app.getByLabelText('Message')).toHaveDisplayValue(
      'You like jazz too?',
    );
  });

  test('announces a delivery once', async () => {
    const simulation = startSimulation();
    const phone = await simulation.addPhone({isPro: true});
    await simulation.addPhone({username: 'mara_k'});
    await simulation.advance(DISCOVERY_MS);
    const [app] = await renderPhones(simulation, [phone]);
    await app.press(/^mara_k/);
    await app.press('Buzz');

    await app.press('Send buzz');
    await advanceRendered(simulation, BUZZ_TIMEOUT_MS);

    const announcements =
      AccessibilityInfo.announceForAccessibility.mock.calls.flat();
    expect(announcements.filter(text => /delivered/i.test(text))).toEqual([
      'Buzz delivered to mara_k',
    ]);
  });

  test('keeps the draft after a failure', async () => {
    const {app, simulation} = await renderBuzzSheet();
    await app.enterText('Message', 'Nice hat');

    await app.press('Send buzz');
    await advanceRendered(simulation, BUZZ_TIMEOUT_MS);

    expect(app.getByText('Your buzz didn’t arrive')).toBeOnTheScreen();
    expect(app.getByLabelText('Message')).toHaveDisplayValue('Nice hat');
  });

  test('keeps the draft while the person is away', async () => {
    const {app, setInRange} = await renderBuzzSheet();
    await app.enterText('Message', 'Nice hat');
    await setInRange(false);
    await app.press('Close');
    await setInRange(true);

    await app.press('Buzz');

    expect(app.getByLabelText('Message')).toHaveDisplayValue('Nice hat');
  });

  test('keeps the draft after leaving the screen', async () => {
    const {app} = await renderBuzzSheet();
    await app.enterText('Message', 'Nice hat');
    await app.press('Close');
    await app.press('Back');
    await app.press(/^person_1/);

    await app.press('Buzz');

    expect(app.getByLabelText('Message')).toHaveDisplayValue('Nice hat');
  });

  test('refuses 61 characters beside the input', async () => {
    const {app, phone} = await renderBuzzSheet();
    await app.enterText('Message', 'a'.repeat(61));

    await app.press('Send buzz');

    expect(app.getByText('Keep it to 60 characters')).toBeOnTheScreen();
    expect(phone.select(selectRecentBuzzes)).toEqual([]);
  });
});

describe('receiving a buzz', () => {
  test('opens the sender and their message from the banner', async () => {
    const {app, receiveBuzzFrom} = await renderPhone({isPro: false});
    await receiveBuzzFrom(2);

    await app.press(/person_2 buzzed you/);

    expect(app.getByRole('heading', {name: 'person_2'})).toBeOnTheScreen();
    expect(app.getByText('Hi from row 3!')).toBeOnTheScreen();
  });

  test('opens the sender from a banner that arrives over a sheet', async () => {
    const {app, receiveBuzzFrom} = await renderBuzzSheet();
    await receiveBuzzFrom(2);

    await app.press(/person_2 buzzed you/);

    expect(app.getByRole('heading', {name: 'person_2'})).toBeOnTheScreen();
  });

  test('shows one banner for a burst', async () => {
    const {app, receiveBuzzFrom} = await renderPhone();

    await receiveBuzzFrom(1);
    await receiveBuzzFrom(2);

    expect(app.getByRole('button', {name: /buzzed you/})).toHaveTextContent(
      /\+1 more buzz/,
    );
  });

  test('blocks the sender that the dialog named, despite a later buzz', async () => {
    const {app, phone, simulation, receiveBuzzFrom} = await renderPhone();
    await receiveBuzzFrom(1);
    await app.press('Block');
    await advanceRendered(simulation, BUZZ_ALERT_INTERVAL_MS);
    await receiveBuzzFrom(2);
    const dialog = within(app.getByLabelText('Block person_1?'));

    await app.pressElement(dialog.getByRole('button', {name: 'Block'}));

    expect(phone.select(selectBlocks)).toMatchObject([
      {displayName: 'person_1'},
    ]);
  });

  test('marks an unread buzz as new in Recent buzzes', async () => {
    const {app, receiveBuzzFrom} = await renderPhone();
    await receiveBuzzFrom(2);
    await app.press('Dismiss');

    await app.press('Recent buzzes, 1 new');

    expect(app.getByRole('button', {name: /^person_2/})).toHaveTextContent(
      /New/,
    );
  });

  test('clears the unread count after a visit to Recent buzzes', async () => {
    const {app, receiveBuzzFrom} = await renderPhone();
    await receiveBuzzFrom(2);
    await app.press('Recent buzzes, 1 new');

    await app.press('Back');

    expect(app.getByRole('button', {name: 'Recent buzzes'})).toBeOnTheScreen();
  });
});
