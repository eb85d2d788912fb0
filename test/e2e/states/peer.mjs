import {EXTREME_CARD} from '../support/cards.mjs';
import {press} from '../support/press.mjs';

const BUZZ_TIMEOUT_MS = 10000;
const LONGEST_BUZZ =
  'We met at the workshop this morning. Want to get some lunch?';

async function openPeer({page, phone}, card = 'mara_k', options = {}) {
  await phone.start({people: [card], isRadarOn: true, isPro: true, ...options});
  await pressRow(page, card.username ?? card);
}

async function pressRow(page, username) {
  await page.getByRole('button', {name: new RegExp(`^${username} `)}).click();
  await page.getByRole('button', {name: 'Save contact'}).waitFor();
}

async function openBuzzSheet(context, card) {
  await openPeer(context, card);
  await press(context.page, 'Buzz');
}

async function sendBuzz(page) {
  await press(page, 'Buzz');
  await press(page, 'Send buzz');
  await page.getByRole('dialog').waitFor({state: 'detached'});
}

async function sendUnansweredBuzz(context) {
  await openBuzzSheet(context);
  await context.phone.mutePerson('mara_k');
  await press(context.page, 'Send buzz');
  await context.page.getByRole('button', {name: 'Sending…'}).waitFor();
}

export const states = {
  'peer-in-range': context => openPeer(context),
  'peer-extreme': context =>
    openPeer(context, {...EXTREME_CARD, hasPhoto: false}),
  'peer-out-of-range': async context => {
    await openPeer(context);
    await context.phone.removePerson('mara_k');
  },
  'peer-saved': async context => {
    await openPeer(context);
    await press(context.page, 'Save contact');
    await context.page.getByText('View contact').waitFor();
  },
  'peer-no-links': context => openPeer(context, 'noor22'),
  'peer-link-offline': async context => {
    await openPeer(context);
    await context.phone.control('connectivity.setOnline', false);
    await context.page.getByText('Instagram · needs connection').waitFor();
  },
  'peer-block-dialog': async context => {
    await openPeer(context);
    await press(context.page, 'Block');
  },
  'peer-free-user': context => openPeer(context, 'mara_k', {isPro: false}),

  'buzz-compose': context => openBuzzSheet(context),
  'buzz-too-long': async context => {
    await openBuzzSheet(context, EXTREME_CARD);
    await context.page.getByLabel('Message').fill(`${LONGEST_BUZZ} Or tea?`);
    await press(context.page, 'Send buzz');
    await context.page.getByText('Keep it to 60 characters').waitFor();
  },
  'buzz-sending': sendUnansweredBuzz,
  'buzz-delivered': async context => {
    await openPeer(context);
    await context.phone.receiveBuzz('mara_k', 'Hi from row 3!');
    await press(context.page, 'Dismiss');
    await sendBuzz(context.page);
  },
  'buzz-failed': async context => {
    await sendUnansweredBuzz(context);
    await context.phone.advanceTime(BUZZ_TIMEOUT_MS);
    await context.page.getByText('Your buzz didn’t arrive').waitFor();
  },
  'buzz-out-of-range': async context => {
    await openBuzzSheet(context);
    await context.phone.removePerson('mara_k');
  },
  'buzz-peer-limit': async context => {
    await openPeer(context);
    await sendBuzz(context.page);
    await press(context.page, 'Buzz');
    await press(context.page, 'Send buzz');
    await context.page.getByText('wait 2 min').waitFor();
    await context.page.getByText('Buzz delivered').waitFor({state: 'detached'});
  },
  'buzz-hourly-limit': async ({page, phone}) => {
    const people = Array.from({length: 21}, (_, index) => ({
      username: `guest_${index + 10}`,
      hasPhoto: false,
    }));
    await phone.start({people, isRadarOn: true, isPro: true});
    await press(page, 'Search');
    for (const {username} of people) {
      await page.getByRole('searchbox').fill(username);
      await pressRow(page, username);
      if (username !== people.at(-1).username) {
        await sendBuzz(page);
        await press(page, 'Back');
      }
    }
    await press(page, 'Buzz');
    await press(page, 'Send buzz');
    await page.getByText('20 buzzes in the last hour').waitFor();
    await page.getByText('Buzz delivered').waitFor({state: 'detached'});
  },
  'buzz-banner': async ({page, phone}) => {
    await phone.start({people: 6, isRadarOn: true});
    await phone.receiveBuzz('theo_climbs', 'Hi from row 3!');
    await page.getByText('theo_climbs buzzed you').waitFor();
  },
  'buzz-banner-burst': async ({page, phone}) => {
    await phone.start({people: [EXTREME_CARD, 'june'], isRadarOn: true});
    await phone.receiveBuzz(EXTREME_CARD.username, LONGEST_BUZZ);
    await phone.receiveBuzz('june', 'Coffee?');
    await page.getByText('+1 more buzz').waitFor();
  },
  'buzz-banner-over-sheet': async context => {
    await openBuzzSheet(context);
    await context.phone.receiveBuzz('mara_k', 'Hi from row 3!');
    await context.page
      .getByRole('button', {name: 'mara_k buzzed you'})
      .waitFor();
  },
  'buzz-unread': async ({page, phone}) => {
    await phone.start({people: 2, isRadarOn: true});
    await phone.receiveBuzz('theo_climbs', 'Hi from row 3!');
    await press(page, 'Dismiss');
  },
  'buzz-recent': async ({page, phone}) => {
    await phone.start({
      people: ['mara_k', 'theo_climbs', EXTREME_CARD],
      isRadarOn: true,
      isPro: true,
    });
    await pressRow(page, 'mara_k');
    await sendBuzz(page);
    await press(page, 'Back');
    await phone.receiveBuzz(EXTREME_CARD.username, LONGEST_BUZZ);
    await phone.receiveBuzz('theo_climbs', 'Hi from row 3!');
    await press(page, 'Dismiss');
    await press(page, 'Recent buzzes, 2 new');
    await page.getByText('Buzz delivered').waitFor({state: 'detached'});
  },
  'buzz-recent-empty': async ({page, phone}) => {
    await phone.start();
    await press(page, 'Recent buzzes');
    await page.getByText('No buzzes yet').waitFor();
  },
};
