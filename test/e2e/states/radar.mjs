import {EXTREME_CARD} from '../support/cards.mjs';
import {press} from '../support/press.mjs';

function waitForText(page, text) {
  return page.getByText(text).first().waitFor();
}

function startRadar(phone, options) {
  return phone.start({people: 6, isRadarOn: true, ...options});
}

async function turnRadarOn(page) {
  await press(page, 'Radar', 'switch');
  await press(page, 'Turn on radar');
}

export const states = {
  'radar-off': async ({page, phone}) => {
    await phone.start();
    await waitForText(page, 'See who’s around');
  },
  'radar-first-broadcast': async ({page, phone}) => {
    await phone.start();
    await press(page, 'Radar', 'switch');
    await waitForText(page, 'Turn on radar');
  },
  'radar-first-broadcast-extreme': async ({page, phone}) => {
    await phone.start({profile: EXTREME_CARD});
    await press(page, 'Radar', 'switch');
    await waitForText(page, 'Turn on radar');
  },
  'radar-searching': async ({page, phone}) => {
    await startRadar(phone, {people: 0});
    await waitForText(page, 'No one nearby yet');
  },
  'radar-peers': async ({page, phone}) => {
    await startRadar(phone, {isPro: true, extraProfiles: ['Work']});
    await waitForText(page, '6 nearby');
  },
  'radar-peers-extreme': async ({page, phone}) => {
    await startRadar(phone, {
      profile: {username: 'Wilhelmina_Wommwarth'},
      people: [
        EXTREME_CARD,
        {
          ...EXTREME_CARD,
          username: EXTREME_CARD.username.toLowerCase(),
          hasPhoto: false,
          distanceM: 8,
        },
        'june',
        'kenji',
      ],
    });
    await page.getByRole('button', {name: /^june/}).click();
    await press(page, 'Save contact');
    await press(page, 'Back');
    await page.getByText('Saved to Contacts').waitFor({state: 'detached'});
  },
  'radar-photos-loading': async ({page, phone}) => {
    await startRadar(phone, {
      people: [
        'mara_k',
        {username: 'theo_climbs', isPhotoStalled: true},
        {username: 'june', isPhotoStalled: true},
      ],
    });
    await waitForText(page, '3 nearby');
  },
  'radar-crowd': async ({page, phone}) => {
    await startRadar(phone, {people: 300});
    await waitForText(page, '300 nearby');
  },
  'radar-collapsed': async ({page, phone}) => {
    await startRadar(phone, {people: 20});
    await waitForText(page, '20 nearby');
    // The pointer is on the dial, which must pass the scroll on to the list.
    await page.mouse.move(195, 200);
    await page.mouse.wheel(0, 400);
    await page.waitForFunction(
      () =>
        document.querySelector('[role=switch]').getBoundingClientRect().top <
        120,
    );
  },
  'radar-search': async ({page, phone}) => {
    await startRadar(phone);
    await press(page, 'Search');
    await page.getByRole('searchbox').fill('jazz');
  },
  'radar-search-no-result': async ({page, phone}) => {
    await startRadar(phone);
    await press(page, 'Search');
    await page.getByRole('searchbox').fill('zither');
    await waitForText(page, 'No match nearby');
  },
  'radar-profile-menu': async ({page, phone}) => {
    await startRadar(phone, {isPro: true, extraProfiles: ['Work', 'Festival']});
    await page.getByRole('button', {name: /switch profile/}).click();
    await page.getByRole('radio', {name: 'Work'}).waitFor();
  },
  'radar-pro-expired': async ({page, phone}) => {
    await startRadar(phone, {isPro: true});
    await phone.control('billing.expire');
    await waitForText(page, 'Your Pro has ended');
  },
  'radar-problem-bluetooth-off': async ({page, phone}) => {
    await startRadar(phone, {people: 0});
    await phone.control('radio.setBluetoothState', 'powered_off');
    await waitForText(page, 'Bluetooth is off');
  },
  'radar-problem-permission': async ({page, phone}) => {
    await startRadar(phone, {people: 0});
    await phone.control('permissions.setStatus', 'bluetooth', 'denied');
    await phone.returnToApp();
    await waitForText(page, 'The radar needs permission');
  },
  'radar-problem-location-off': async ({page, phone}) => {
    await phone.start();
    await phone.control('radio.setLocationServicesEnabled', false);
    await turnRadarOn(page);
    await waitForText(page, 'Location is off');
  },
  'radar-problem-cannot-advertise': async ({page, phone}) => {
    await phone.start({people: 2});
    await phone.control('radio.setCanAdvertise', false);
    await turnRadarOn(page);
    await waitForText(page, '2 nearby');
  },
  'radar-problem-scan-failed': async ({page, phone}) => {
    await phone.start();
    await phone.control('radio.setScanFailing', true);
    await turnRadarOn(page);
    await waitForText(page, 'Can’t look for people');
  },
  'radar-problem-paused': async ({page, phone}) => {
    await startRadar(phone, {people: 0, isPro: true});
    await press(page, 'Profile', 'tab');
    await press(page, 'Background radar', 'switch');
    await page
      .getByRole('switch', {name: 'Background radar', checked: true})
      .waitFor();
    await press(page, 'Radar', 'tab');
    await phone.restart();
    await waitForText(page, 'Radar paused');
  },
  'radar-problem-age-withdrawn': async ({page, phone}) => {
    await phone.start();
    await press(page, 'Profile', 'tab');
    await page.getByRole('button', {name: /All settings/}).click();
    await page.getByRole('button', {name: /Withdraw age check/}).click();
    await page
      .getByRole('dialog')
      .getByRole('button', {name: /Withdraw/})
      .click();
    await press(page, 'Back');
    await press(page, 'Radar', 'tab');
    await waitForText(page, 'The radar needs an age check');
  },
};
