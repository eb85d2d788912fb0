import * as blockThunks from '../../src/redux/blocks/blockThunks';
import {selectRecentBuzzes} from '../../src/redux/buzzes/buzzesSlice';
import {markBuzzesRead} from '../../src/redux/buzzes/receiveBuzz';
import {sendBuzz} from '../../src/redux/buzzes/sendBuzz';
import * as contactThunks from '../../src/redux/contacts/contactThunks';
import {saveContact} from '../../src/redux/contacts/saveContact';
import {
  historyClosed,
  selectEncounters,
} from '../../src/redux/history/historySlice';
import * as historyThunks from '../../src/redux/history/historyThunks';
import {selectNearbyPeerIds} from '../../src/redux/radar/peerSelectors';
import {selectPeer} from '../../src/redux/radar/radarSlice';
import {dispatchProThunk} from './accountActions';
import {buildRoute} from './model';

/** Of the nearby peers, returns one of those seen last: the others are abandoned identities. */
function chooseNearbyPeer({phone}, {chooser, users}) {
  const peers = phone
    .select(selectNearbyPeerIds)
    .map(peerId => phone.select(selectPeer, peerId))
    .sort((a, b) => b.lastSeenAt - a.lastSeenAt);
  return chooser.chooseItem(peers.slice(0, users.length - 1));
}

function chooseContact({model}, {chooser}) {
  return chooser.chooseItem([...model.contacts.values()]);
}

async function savePerson(user, room) {
  const {model, phone} = user;
  const isFromHistory = room.chooser.chooseBoolean(0.3);
  const person = isFromHistory
    ? room.chooser.chooseItem(phone.select(selectEncounters))
    : chooseNearbyPeer(user, room);
  const result =
    person &&
    (await user.dispatch(saveContact(person.peerId, {isFromHistory})));
  if (result && !model.contacts.has(person.peerId)) {
    model.contacts.set(person.peerId, {id: result.contactId, note: ''});
    room.log.countEvent('outcome: contact saved');
  }
}

async function writeNote(user, room) {
  const {model} = user;
  const id = chooseContact(user, room)?.id;
  const note = `Note ${room.chooser.chooseInteger(0, 1e6)}`;
  if (id && (await user.dispatch(contactThunks.saveContactNote(id, note)))) {
    [...model.contacts.values()].find(contact => contact.id === id).note = note;
    room.log.countEvent('outcome: note saved');
  }
}

async function removePosition(user, room) {
  const contact = chooseContact(user, room);
  if (contact) {
    await user.dispatch(contactThunks.removeContactPosition(contact.id));
  }
}

async function deleteContact(user, room) {
  const {model} = user;
  const id = chooseContact(user, room)?.id;
  const result =
    id && (await user.dispatch(contactThunks.deleteContacts([id])));
  const [peerId, entry] =
    [...model.contacts].find(([, contact]) => contact.id === id) ?? [];
  if (result && entry) {
    model.contacts.delete(peerId);
    model.deletedContacts = [{peerId, entry, contacts: result.contacts}];
  }
}

async function undoContactDeletion(user) {
  const {model} = user;
  const deletion = model.deletedContacts.pop();
  if (
    deletion &&
    (await user.dispatch(contactThunks.restoreContacts(deletion.contacts)))
  ) {
    const newerEntry = model.contacts.get(deletion.peerId);
    model.contacts.set(deletion.peerId, {
      id: (newerEntry ?? deletion.entry).id,
      note: newerEntry?.note || deletion.entry.note,
    });
  }
}

async function searchContacts(user, {chooser}) {
  const query = chooser.chooseItem(['', '', 'note', 'u1']);
  await user.dispatch(contactThunks.loadContacts(query));
  await user.dispatch(contactThunks.loadMoreContacts());
}

async function openHistory(user) {
  await dispatchProThunk(user, 'History', historyThunks.loadHistory(''));
  await user.dispatch(historyThunks.loadMoreHistory());
}

function closeHistory({phone}) {
  phone.dispatch(historyClosed());
}

async function deleteEncounter(user, {chooser}) {
  const encounter = chooser.chooseItem(user.phone.select(selectEncounters));
  if (encounter) {
    await user.dispatch(historyThunks.deleteEncounter(encounter));
  }
}

function clearHistory(user) {
  return user.dispatch(historyThunks.clearHistory());
}

/** A block holds one sender tag, so a buzz to another profile of the recipient replaces it. */
function forgetOtherRoutes(recipient, sender, route) {
  for (const block of recipient.model.blocks.values()) {
    if (block.route !== route && block.route?.startsWith(`${sender.name}.`)) {
      block.route = null;
    }
  }
}

async function buzzPeer(user, room) {
  const peer = chooseNearbyPeer(user, room);
  if (!peer) {
    return;
  }
  const {username} = peer.card;
  const route = buildRoute(user, username);
  const recipient = room.users.find(({name}) => username.startsWith(name));
  forgetOtherRoutes(recipient, user, route);
  const isBlocked = [...recipient.model.blocks.values()].some(
    block => block.route === route,
  );
  const thunk = sendBuzz(peer.peerId, route);
  const result = await dispatchProThunk(user, 'a buzz', thunk);
  if (result) {
    const suffix = isBlocked ? ', from a blocked sender' : '';
    room.log.countEvent(`outcome: buzz ${result.status}${suffix}`);
  }
}

function readBuzzes(user) {
  return user.dispatch(markBuzzesRead());
}

async function blockPerson(user, room) {
  const {model, phone} = user;
  const [latestBuzz] = phone.select(selectRecentBuzzes);
  const person = room.chooser.chooseBoolean(0.7)
    ? latestBuzz
    : chooseNearbyPeer(user, room);
  if (
    !person ||
    !(await user.dispatch(blockThunks.blockPerson(person.peerId)))
  ) {
    return;
  }
  const buzzes = phone.queryFile(
    "SELECT id, peer_id, text FROM buzzes WHERE direction = 'in' ORDER BY rowid DESC",
  );
  model.blocks.set(person.peerId, {
    route: buzzes.find(buzz => buzz.peer_id === person.peerId)?.text ?? null,
    earlierBuzzIds: new Set(buzzes.map(buzz => buzz.id)),
  });
  room.log.countEvent('outcome: person blocked');
}

async function unblockPerson(user, {chooser}) {
  const {model} = user;
  const peerId = chooser.chooseItem([...model.blocks.keys()]);
  if (peerId && (await user.dispatch(blockThunks.unblockPerson(peerId)))) {
    model.blocks.delete(peerId);
  }
}

/** `[weight, action]` pairs. An action takes the `user` and the room. */
export const PEOPLE_ACTIONS = [
  [20, savePerson],
  [14, writeNote],
  [2, removePosition],
  [6, deleteContact],
  [5, undoContactDeletion],
  [6, searchContacts],
  [24, openHistory],
  [3, closeHistory],
  [3, deleteEncounter],
  [1, clearHistory],
  [70, buzzPeer],
  [3, readBuzzes],
  [10, blockPerson],
  [6, unblockPerson],
];
