import {fireEvent, within} from '@testing-library/react-native';
import {AccessibilityInfo, FlatList} from 'react-native';
import {RadioErrorCode} from '../../src/domain/radio';
import {withdrawAgeCheck} from '../../src/redux/account/accountThunks';
import {blockPerson} from '../../src/redux/blocks/blockThunks';
import {saveContact} from '../../src/redux/contacts/saveContact';
import {
  engineStatusChanged,
  peersChanged,
  radarPaused,
  selectIsRadarEnabled,
  selectVisiblePeerIds,
} from '../../src/redux/radar/radarSlice';
import {buildPeer} from '../support/peers';
import {renderPhones} from '../support/renderPhones';
import {startSimulation} from '../support/startSimulation';

const ROW_NAME = /^person_/;

/** Renders the Radar tab with `peerCount` scripted peers, `person_1` nearest. */
async function renderRadar({peerCount = 0, ...options} = {}) {
  const simulation = startSimulation();
  const phone = await simulation.addPhone(options);
  const createPeer = (index, {card, ...overrides} = {}) => ({
    ...buildPeer(index, phone.clock.getTimeMs(), card),
    rssi: -40 - index / 10,
    ...overrides,
  });
  const peers = Array.from({length: peerCount}, (_, index) =>
    createPeer(index + 1),
  );
  phone.dispatch(peersChanged({updatedPeers: peers, removedPeerIds: []}));
  const [app] = await renderPhones(simulation, [phone]);
  const dispatch = action => app.perform(() => phone.dispatch(action));
  const reportPeers = (updatedPeers, removedPeerIds = []) =>
    dispatch(peersChanged({updatedPeers, removedPeerIds}));
  return {app, phone, peers, createPeer, dispatch, reportPeers};
}

function getListedNames(app) {
  return app.queryAllByText(ROW_NAME).map(text => text.props.children);
}

describe('radar switch', () => {
  test('previews only the visible links before the first broadcast', async () => {
    const {app, phone} = await renderRadar({
      isRadarOn: false,
      fields: [
        {type: 'instagram', value: 'sunny.dev', visible: true},
        {type: 'email', value: 'sunny@example.com', visible: false},
      ],
    });

    await app.press('Radar', 'switch');

    expect(app.getByText('sunny.dev')).toBeOnTheScreen();
    expect(app.queryByText('sunny@example.com')).not.toBeOnTheScreen();
    expect(phone.select(selectIsRadarEnabled)).toBe(false);
  });

  test('starts searching when the preview is confirmed', async () => {
    const {app} = await renderRadar({isRadarOn: false});
    await app.press('Radar', 'switch');

    await app.press('Turn on radar');

    expect(app.getByText('No one nearby yet')).toBeOnTheScreen();
  });
});

describe('radar problems', () => {
  const reportErrors = errors => phone =>
    phone.dispatch(
      engineStatusChanged({scanError: null, advertisingError: null, ...errors}),
    );

  test.each([
    [
      'Bluetooth is off',
      phone => phone.services.radio.controls.setBluetoothState('powered_off'),
    ],
    [
      'The radar needs permission',
      reportErrors({scanError: RadioErrorCode.PERMISSION_DENIED}),
    ],
    [
      'Location is off',
      reportErrors({scanError: RadioErrorCode.LOCATION_SERVICES_OFF}),
    ],
    [
      'Can’t look for people right now',
      reportErrors({scanError: RadioErrorCode.SCAN_FAILED}),
    ],
    [
      'Others may not see you',
      reportErrors({advertisingError: RadioErrorCode.ADVERTISING_FAILED}),
    ],
    [
      'The radar needs an age check',
      phone => phone.dispatch(withdrawAgeCheck()),
    ],
  ])('shows "%s" in place of the empty list', async (title, causeProblem) => {
    const {app, phone} = await renderRadar();

    await app.perform(() => causeProblem(phone));

    expect(app.getByText(title)).toBeOnTheScreen();
    expect(app.queryByText('No one nearby yet')).not.toBeOnTheScreen();
  });

  test('resumes a paused radar from its notice', async () => {
    const {app, dispatch} = await renderRadar();
    await dispatch(radarPaused());

    await app.press('Resume');

    expect(app.getByRole('switch', {name: 'Radar'})).toBeChecked();
  });
});

describe('radar list', () => {
  test('reads band, shared interests and links within the row', async () => {
    const {app, createPeer, reportPeers} = await renderRadar();
    const card = {
      interests: ['tea', 'jazz'],
      fields: [{type: 'email', value: 'a@example.com'}],
    };

    await reportPeers([createPeer(1, {card})]);

    const labels = within(app.getByRole('button', {name: ROW_NAME}))
      .getAllByLabelText(/./)
      .map(part => part.props['aria-label']);
    expect(labels).toEqual(['Near', 'you both like Jazz', 'links: E-mail']);
  });

  test('tells namesakes apart with a suffix', async () => {
    const {app, createPeer, reportPeers} = await renderRadar();
    const card = {username: 'sam'};

    await reportPeers([
      createPeer(1, {card, peerId: 'ab12'.repeat(8)}),
      createPeer(2, {card, peerId: 'cd34'.repeat(8)}),
    ]);

    expect(app.getAllByText(/^#(ab12|cd34)$/)).toHaveLength(2);
  });

  test('marks a saved person', async () => {
    const {app, peers, dispatch} = await renderRadar({peerCount: 1});

    await dispatch(saveContact(peers[0].peerId));

    expect(app.getByLabelText('saved')).toBeOnTheScreen();
  });

  test('lists only the people who match the search', async () => {
    const {app} = await renderRadar({peerCount: 3});
    await app.press('Search');

    await app.enterText('Search people nearby', 'person_2');

    expect(getListedNames(app)).toEqual(['person_2']);
  });

  test('puts the most shared interests first under In common', async () => {
    const {app, createPeer, reportPeers} = await renderRadar({peerCount: 1});
    await reportPeers([createPeer(2, {card: {interests: ['jazz', 'hiking']}})]);

    await app.press('In common', 'radio');

    expect(getListedNames(app)).toEqual(['person_2', 'person_1']);
  });

  test('reports the rows on screen', async () => {
    const {app, phone, peers} = await renderRadar({peerCount: 2});
    const viewableItems = [{item: peers[1].peerId}];

    await app.perform(() =>
      fireEvent(app.UNSAFE_getByType(FlatList), 'viewableItemsChanged', {
        viewableItems,
      }),
    );

    expect(phone.select(selectVisiblePeerIds)).toEqual([peers[1].peerId]);
  });

  test('renders only the changed row when 300 peers are sighted', async () => {
    const {app, peers, reportPeers} = await renderRadar({peerCount: 300});
    // Each render of a row creates a new style array.
    const getRowStyles = () =>
      app.getAllByRole('button', {name: ROW_NAME}).map(row => row.props.style);
    const previousStyles = getRowStyles();
    const sightings = peers.map(peer => ({
      ...peer,
      rssi: -55,
      lastSeenAt: peer.lastSeenAt + 1000,
    }));
    sightings[2].card = {...peers[2].card, interests: ['tea']};

    await reportPeers(sightings);

    const renderedIndexes = getRowStyles().flatMap((style, index) =>
      style === previousStyles[index] ? [] : [index],
    );
    expect(renderedIndexes).toEqual([2]);
  });
});

describe('radar order', () => {
  function touchFirstRow(app, eventName) {
    return app.perform(() =>
      fireEvent(app.getAllByRole('button', {name: ROW_NAME})[0], eventName),
    );
  }

  test('opens the pressed person although signals change during the press', async () => {
    const {app, peers, reportPeers} = await renderRadar({peerCount: 3});
    await touchFirstRow(app, 'pressIn');
    await reportPeers([{...peers[0], band: 'far'}]);

    await touchFirstRow(app, 'press');

    expect(app.getByRole('heading', {name: 'person_1'})).toBeOnTheScreen();
  });

  test('sorts again when the finger lifts', async () => {
    const {app, peers, reportPeers} = await renderRadar({peerCount: 2});
    await touchFirstRow(app, 'pressIn');
    await reportPeers([{...peers[0], band: 'far'}]);

    await touchFirstRow(app, 'pressOut');

    expect(getListedNames(app)).toEqual(['person_2', 'person_1']);
  });

  test('keeps the row of someone who leaves under a finger', async () => {
    const {app, peers, reportPeers} = await renderRadar({peerCount: 2});
    await touchFirstRow(app, 'pressIn');

    await reportPeers([], [peers[0].peerId]);

    expect(app.getByRole('button', {name: /^person_1/})).toHaveTextContent(
      /Out of range/,
    );
  });

  describe('under a screen reader', () => {
    beforeEach(() => {
      AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
    });

    test('appends a nearer arrival', async () => {
      const {app, createPeer, reportPeers} = await renderRadar({peerCount: 1});

      await reportPeers([createPeer(0)]);

      expect(getListedNames(app)).toEqual(['person_1', 'person_0']);
    });

    test('sorts again on request', async () => {
      const {app, createPeer, reportPeers} = await renderRadar({peerCount: 1});
      await reportPeers([createPeer(0)]);

      await app.press('Refresh the list');

      expect(getListedNames(app)).toEqual(['person_0', 'person_1']);
    });

    test('removes a blocked person at once', async () => {
      const {app, peers, dispatch} = await renderRadar({peerCount: 2});

      await dispatch(blockPerson(peers[0].peerId));

      expect(getListedNames(app)).toEqual(['person_2']);
    });
  });
});
