import {HOUR_MS, PAGE_SIZE, SECOND_MS} from '../../src/domain/limits';
import {
  deleteContacts,
  loadContacts,
  loadMoreContacts,
  openContact,
  removeContactPosition,
  restoreContacts,
  saveContactNote,
  shareContacts,
} from '../../src/redux/contacts/contactThunks';
import {
  selectContactList,
  selectOpenContact,
} from '../../src/redux/contacts/contactsSlice';
import {saveContact} from '../../src/redux/contacts/saveContact';
import {openPerson} from '../../src/redux/people/peopleThunks';
import {applyPeerChanges} from '../../src/redux/radar/applyPeerChanges';
import {peersChanged} from '../../src/redux/radar/radarSlice';
import {addPeer, addPhonePair} from '../support/peers';
import {startSimulation} from '../support/startSimulation';
import {buildThumbnail} from '../support/thumbnails';

const POSITION = {lat: 38.71, lng: -9.14, accuracyM: 12};

async function startPhone(options) {
  const simulation = startSimulation();
  const phone = await simulation.addPhone({isRadarOn: false, ...options});
  phone.services.geolocation.controls.setPosition(POSITION);
  async function savePeer(index, cardOverrides) {
    const {contactId} = await phone.dispatch(
      saveContact(addPeer(phone, index, cardOverrides).peerId),
    );
    await simulation.advance(1);
    return contactId;
  }
  return {simulation, phone, savePeer};
}

async function readContact(phone, contactId) {
  await phone.dispatch(openContact(contactId));
  return phone.select(selectOpenContact, contactId);
}

async function searchUsernames(phone, query) {
  await phone.dispatch(loadContacts(query));
  return phone
    .select(selectContactList)
    .items.map(contact => contact.card.username);
}

describe('the meeting position', () => {
  test('is not requested for a free account', async () => {
    const {phone, savePeer} = await startPhone();

    await savePeer(1);

    expect(phone.services.geolocation.controls.getRequestCount()).toBe(0);
  });

  test.each([
    [9, POSITION],
    [11, null],
  ])('from a fix that takes %i s is %j', async (seconds, expected) => {
    const {simulation, phone, savePeer} = await startPhone({isPro: true});
    phone.services.geolocation.controls.setDelay(seconds * SECOND_MS);

    const contactId = await savePeer(1);
    await simulation.advance(12 * SECOND_MS);

    expect((await readContact(phone, contactId)).position).toEqual(expected);
  });

  test('does not delay the save', async () => {
    const {phone, savePeer} = await startPhone({isPro: true});
    phone.services.geolocation.controls.setDelay(9 * SECOND_MS);

    await savePeer(1);

    expect(phone.queryFile('SELECT lat FROM contacts')).toEqual([{lat: null}]);
  });

  test('needs the location permission', async () => {
    const {phone, savePeer} = await startPhone({isPro: true});
    phone.services.permissions.controls.setStatus('location', 'denied');

    expect((await readContact(phone, await savePeer(1))).position).toBeNull();
  });

  test('is withheld after Pro ends, and kept', async () => {
    const {simulation, phone, savePeer} = await startPhone({isPro: true});
    const contactId = await savePeer(1);

    phone.services.billing.controls.expire();
    await simulation.advance(0);

    expect(await readContact(phone, contactId)).toMatchObject({
      position: null,
      hasLockedPosition: true,
    });
  });

  test('can be removed without Pro', async () => {
    const {simulation, phone, savePeer} = await startPhone({isPro: true});
    const contactId = await savePeer(1);
    phone.services.billing.controls.expire();
    await simulation.advance(0);

    await phone.dispatch(removeContactPosition(contactId));

    expect(phone.queryFile('SELECT lat, lng FROM contacts')).toEqual([
      {lat: null, lng: null},
    ]);
  });

  test('and time come from the encounter when saving from History', async () => {
    const simulation = startSimulation();
    const {phone, peerId} = await addPhonePair(simulation, {isPro: true});
    const [encounter] = phone.queryFile(
      'SELECT first_seen_at, lat FROM encounters',
    );
    phone.clock.jumpWallTime(HOUR_MS);
    phone.services.geolocation.controls.setPosition(POSITION);

    await phone.dispatch(saveContact(peerId, {isFromHistory: true}));
    await simulation.advance(0);

    expect(phone.queryFile('SELECT met_at, lat FROM contacts')).toEqual([
      {met_at: encounter.first_seen_at, lat: 52.5208},
    ]);
  });

  test('is left out of a shared vCard', async () => {
    const {phone, savePeer} = await startPhone({isPro: true});

    await phone.dispatch(shareContacts([await savePeer(1)]));

    const [vCard] = phone.services.sharing.controls.getShared();
    expect(vCard).toContain('person_1');
    expect(vCard).not.toContain('38.71');
  });
});

describe('saving', () => {
  test('twice keeps one contact and its note', async () => {
    const {phone, savePeer} = await startPhone();
    await phone.dispatch(saveContactNote(await savePeer(1), 'Row 3'));

    await savePeer(1);

    expect(phone.queryFile('SELECT note FROM contacts')).toEqual([
      {note: 'Row 3'},
    ]);
  });

  test('works from an open detail after the person has left', async () => {
    const {phone} = await startPhone();
    const {peerId} = addPeer(phone, 1);
    await phone.dispatch(openPerson(peerId));
    phone.dispatch(peersChanged({updatedPeers: [], removedPeerIds: [peerId]}));

    await phone.dispatch(saveContact(peerId));

    expect(await searchUsernames(phone, '')).toEqual(['person_1']);
  });

  test('before the photo has arrived adds it afterwards', async () => {
    const {phone} = await startPhone();
    const peer = addPeer(phone, 1, {thumb: buildThumbnail()});
    const peerWithoutPhoto = {...peer, card: {...peer.card, thumb: null}};
    phone.dispatch(
      peersChanged({updatedPeers: [peerWithoutPhoto], removedPeerIds: []}),
    );
    const {contactId} = await phone.dispatch(saveContact(peer.peerId));

    await phone.dispatch(
      applyPeerChanges({updatedPeers: [peer], removedPeerIds: []}),
    );

    expect((await readContact(phone, contactId)).card.thumb).toBe(
      peer.card.thumb,
    );
  });

  test.each([
    [1000, {}],
    [1001, {error: 'too_long'}],
  ])('a note of %i emoji gives %j', async (length, expected) => {
    const {phone, savePeer} = await startPhone();

    expect(
      await phone.dispatch(
        saveContactNote(await savePeer(1), '🎷'.repeat(length)),
      ),
    ).toEqual(expected);
  });
});

test('an export of more than one page holds every contact', async () => {
  const {phone, savePeer} = await startPhone();
  const contactIds = [];
  for (let index = 0; index <= PAGE_SIZE; index += 1) {
    contactIds.push(await savePeer(index));
  }

  await phone.dispatch(shareContacts(contactIds));

  const [vCards] = phone.services.sharing.controls.getShared();
  expect(new Set(vCards.match(/^FN:.*/gm)).size).toBe(PAGE_SIZE + 1);
});

test('Undo restores a deleted contact whole', async () => {
  const {phone, savePeer} = await startPhone({isPro: true});
  const contactId = await savePeer(1, {thumb: buildThumbnail()});
  await phone.dispatch(saveContactNote(contactId, 'Row 3'));
  const rows = phone.queryFile('SELECT * FROM contacts');
  const {contacts} = await phone.dispatch(deleteContacts([contactId]));

  await phone.dispatch(restoreContacts(contacts));

  expect(phone.queryFile('SELECT * FROM contacts')).toEqual(rows);
});

describe('the list', () => {
  test.each([
    ['MARA', ['mara_k']],
    [' @mara.example ', ['mara_k']],
    ['(202) 555-0143', ['mara_k']],
    ['board games', ['mara_k']],
    ['cafe zoe', ['mara_k']],
    ['100%', ['mara_k']],
    ['%', ['mara_k']],
    ["'; DROP TABLE contacts; --", []],
  ])('for the search %j holds %j', async (query, expected) => {
    const {phone, savePeer} = await startPhone();
    await savePeer(1);
    const contactId = await savePeer(2, {
      username: 'mara_k',
      interests: ['board_games'],
      fields: [
        {type: 'instagram', value: 'mara.example'},
        {type: 'whatsapp', value: '+12025550143'},
      ],
    });
    await phone.dispatch(saveContactNote(contactId, 'Zoë’s café, 100% sure'));

    expect(await searchUsernames(phone, query)).toEqual(expected);
  });

  test('loads in pages, newest first, without a gap or a repeat', async () => {
    const {phone, savePeer} = await startPhone();
    const contactIds = [];
    for (let index = 0; index <= PAGE_SIZE; index += 1) {
      contactIds.unshift(await savePeer(index));
    }
    await phone.dispatch(loadContacts(''));

    await Promise.all([
      phone.dispatch(loadMoreContacts()),
      phone.dispatch(loadMoreContacts()),
    ]);

    expect(phone.select(selectContactList).items.map(({id}) => id)).toEqual(
      contactIds,
    );
  });

  test('shows a contact that is saved after it loaded', async () => {
    const {phone, savePeer} = await startPhone();
    await phone.dispatch(loadContacts(''));

    const contactId = await savePeer(1);

    expect(phone.select(selectContactList).items.map(({id}) => id)).toEqual([
      contactId,
    ]);
  });
});
