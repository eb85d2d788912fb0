import {EXTREME_CARD} from '../support/cards.mjs';
import {swipeLeft} from '../support/gestures.mjs';
import {press} from '../support/press.mjs';

async function openHistory({page, phone}, options) {
  await phone.start({isPro: true, ...options});
  await press(page, 'History', 'tab');
}

function findRow(page, username) {
  return page.getByRole('button', {
    name: new RegExp(`^${username}.* deleted in`),
  });
}

export const states = {
  'history-upsell': context => openHistory(context, {isPro: false}),
  'history-empty': async context => {
    await openHistory(context);
    await context.page.getByText('No crossings yet').waitFor();
  },
  'history-list': async context => {
    await openHistory(context, {
      history: 7,
      people: 1,
      isRadarOn: true,
      contacts: ['june'],
    });
    await findRow(context.page, 'mara_k').waitFor();
  },
  'history-extreme': async context => {
    await openHistory(context, {history: [EXTREME_CARD, 'kenji']});
    await findRow(context.page, 'kenji').waitFor();
  },
  'history-swipe': async context => {
    await openHistory(context, {history: 4});
    await swipeLeft(findRow(context.page, 'june'));
    await context.page
      .getByRole('button', {name: 'Delete', exact: true})
      .waitFor();
  },
  'history-no-result': async context => {
    await openHistory(context, {history: 4});
    await context.page.getByLabel('Search history').fill('zither');
    await context.page.getByText('No one matches').waitFor();
  },
  'history-clear': async context => {
    await openHistory(context, {history: 4});
    await press(context.page, 'Clear history');
  },
};
