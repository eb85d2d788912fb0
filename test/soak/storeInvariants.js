import {getAccount} from '../../src/database/accountRepository';
import {listBlocks} from '../../src/database/blockRepository';
import {listBuzzes} from '../../src/database/buzzRepository';
import {
  listContactPeerIds,
  listContacts,
} from '../../src/database/contactRepository';
import {listEncounters} from '../../src/database/encounterRepository';
import {listProfiles} from '../../src/database/profileRepository';
import {isExpired} from '../../src/domain/expiry';
import {parseSearchTerms} from '../../src/domain/search';
import {selectRecordTimeMs} from '../../src/redux/time/timeSlice';
import {assertEqual} from './assertEqual';

/** Returns the page that covers the loaded items of `list`. */
function getLoadedPage({itemsQuery, items, hasMore}) {
  return {
    terms: parseSearchTerms(itemsQuery),
    cursor: null,
    limit: hasMore ? items.length : -1,
  };
}

/** `status` is omitted: the outcome of a buzz is shown even when it cannot be stored. */
function summarizeBuzz({id, text, at, expiresAt, isRead, card}) {
  return {id, text, at, expiresAt, isRead, card};
}

/** Holds what a row of History shows. */
function summarizeEncounter({id, firstSeenAt, expiresAt, card}) {
  return {id, firstSeenAt, expiresAt, card};
}

/** Asserts that the store of `phone` equals the committed rows of its SQLCipher `file`. */
export async function checkStoreMatchesFile(phone, file) {
  const state = phone.store.getState();
  const database = {
    execute: (sql, params = []) => ({rows: file.prepare(sql).all(params)}),
  };
  const compare = (name, inStore, inFile) =>
    assertEqual(`The store's ${name} differ from the file`, inStore, inFile);

  compare('account values', state.account, await getAccount(database));
  compare('profiles', state.profiles, await listProfiles(database));
  compare('blocks', state.blocks, await listBlocks(database));
  compare(
    'saved peer IDs',
    Object.keys(state.contacts.savedPeerIds).sort(),
    (await listContactPeerIds(database)).sort(),
  );
  compare(
    'buzzes',
    state.buzzes.items.map(summarizeBuzz),
    (await listBuzzes(database)).map(summarizeBuzz),
  );
  if (state.contacts.list.isLoaded) {
    const {list} = state.contacts;
    const contacts = await listContacts(database, getLoadedPage(list));
    compare('contacts', list.items, contacts);
  }
  if (state.history.list.isLoaded) {
    // The file can lose an expired row before the store does.
    const nowMs = Math.max(selectRecordTimeMs(state), phone.clock.getTimeMs());
    const summarizeUnexpired = encounters =>
      encounters
        .filter(item => !isExpired(item, nowMs))
        .map(summarizeEncounter);
    const {list} = state.history;
    compare(
      'encounters',
      summarizeUnexpired(list.items),
      summarizeUnexpired(await listEncounters(database, getLoadedPage(list))),
    );
  }
}
