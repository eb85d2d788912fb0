import {EXTREME_CARD} from '../support/cards.mjs';
import {longPress, swipeLeft} from '../support/gestures.mjs';
import {press} from '../support/press.mjs';

const NOTED_CONTACT = {
  username: 'idris_w',
  note: 'Builds e-bike batteries. Send the talk slides.',
};
const CONTACTS = [NOTED_CONTACT, 'mara_k', 'june', 'kenji', 'pablo_r'];

async function openContacts({page, phone}, options = {contacts: CONTACTS}) {
  await phone.start(options);
  await press(page, 'Contacts', 'tab');
}

function findRow(page, username, role = 'button') {
  return page.getByRole(role, {name: new RegExp(`^${username}`)});
}

async function openDetail(
  context,
  contact = NOTED_CONTACT,
  options = {isPro: true},
) {
  await openContacts(context, {contacts: [contact], ...options});
  await findRow(context.page, contact.username).click();
  await context.page.getByRole('heading', {name: 'Where you met'}).waitFor();
}

export const states = {
  'contacts-empty': async context => {
    await openContacts(context, {});
    await context.page.getByText('No contacts yet').waitFor();
  },
  'contacts-list': async context => {
    await openContacts(context, {contacts: [...CONTACTS, EXTREME_CARD]});
    await findRow(context.page, 'june').waitFor();
  },
  'contacts-no-result': async context => {
    await openContacts(context);
    await context.page.getByLabel('Search contacts').fill('zither');
    await context.page.getByText('No one matches').waitFor();
  },
  'contacts-swipe': async context => {
    await openContacts(context);
    await swipeLeft(findRow(context.page, 'june'));
    await context.page
      .getByRole('button', {name: 'Delete', exact: true})
      .waitFor();
  },
  'contacts-multi-select': async context => {
    await openContacts(context);
    await longPress(findRow(context.page, 'june'));
    await findRow(context.page, 'mara_k', 'checkbox').click();
    await context.page.getByText('2 selected').waitFor();
  },
  'contacts-undo': async context => {
    await openContacts(context);
    await longPress(findRow(context.page, 'june'));
    await press(context.page, 'Delete');
    await context.page.getByText('june deleted').waitFor();
  },
  'contact-position': context => openDetail(context),
  'contact-extreme': context => openDetail(context, EXTREME_CARD),
  'contact-no-position': context =>
    openDetail(context, {...NOTED_CONTACT, hasPosition: false}),
  'contact-free': context => openDetail(context, {username: 'noor22'}, {}),
  'contact-locked-position': async context => {
    await openDetail(context);
    await context.phone.control('billing.expire');
    await context.page.getByText('Place saved').waitFor();
  },
  'contact-editing-note': async context => {
    await openDetail(context);
    await context.page
      .getByLabel('Your note')
      .fill(
        'Ask about the night train to Vienna.\nSend the talk slides, and the name of that jazz bar near the station.',
      );
  },
  'contact-map': async context => {
    await openDetail(context);
    await press(context.page, 'Show map');
  },
  'contact-map-offline': async context => {
    await openDetail(context);
    await context.phone.control('connectivity.setOnline', false);
    await press(context.page, 'Show map');
    await context.page.getByText('The map needs a connection').waitFor();
  },
};
