import {EXTREME_CARD} from '../support/cards.mjs';
import {press} from '../support/press.mjs';

/** Opens Settings and presses the row whose name starts with `rowTitle`, if one is given. */
async function openSettings({page, phone}, options, rowTitle) {
  await phone.start(options);
  await press(page, 'Profile', 'tab');
  await press(page, 'All settings');
  await page.getByText('Your data').waitFor();
  if (rowTitle) {
    await page
      .getByRole('button', {name: new RegExp(`^${rowTitle}`)})
      .last()
      .click();
  }
}

export const states = {
  'settings-free': context => openSettings(context),
  'settings-pro': context => openSettings(context, {isPro: true}),
  'settings-auto-off': context =>
    openSettings(context, {isPro: true}, 'Turn off automatically'),
  'settings-buzz-audience': context =>
    openSettings(context, {}, 'Who can buzz me'),
  'settings-subscription-free': context =>
    openSettings(context, {}, 'Hereabouts Pro'),
  'settings-subscription-pro': context =>
    openSettings(context, {isPro: true}, 'Hereabouts Pro'),
  'settings-blocked-empty': context =>
    openSettings(context, {}, 'Blocked people'),
  'settings-blocked': context =>
    openSettings(context, {blocks: ['june', EXTREME_CARD]}, 'Blocked people'),
  'settings-privacy': context => openSettings(context, {}, 'Privacy'),
  'settings-licences': context => openSettings(context, {}, 'Licences'),
  'settings-withdraw': context =>
    openSettings(context, {}, 'Withdraw age check'),
  'settings-delete-all': context =>
    openSettings(context, {}, 'Delete all data'),
};
