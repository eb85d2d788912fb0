import {press} from '../support/press.mjs';

const SLOW_STORE = ['billing.setDelay', 600000];

/** Opens the Paywall after applying `control`, the arguments of `phone.control`, if given. */
async function openPaywall({page, phone}, {control, platform} = {}) {
  await phone.start({platform});
  if (control) {
    await phone.control(...control);
  }
  await press(page, 'History', 'tab');
  await press(page, 'See Hereabouts Pro');
  await page.getByText('Never miss who you crossed.').waitFor();
}

/** Returns a state that ends when `text` shows, after pressing `button` if given. */
function createState({button, text, ...options}) {
  return async context => {
    await openPaywall(context, options);
    if (button) {
      await press(context.page, button);
    }
    await context.page.getByText(text).waitFor();
  };
}

export const states = {
  'paywall-loading': context => openPaywall(context, {control: SLOW_STORE}),
  'paywall-products': createState({text: 'Yearly'}),
  'paywall-ios': createState({platform: 'ios', text: 'Yearly'}),
  'paywall-purchasing': async context => {
    await createState({text: 'Yearly'})(context);
    await context.phone.control(...SLOW_STORE);
    await press(context.page, 'Buy');
  },
  'paywall-success': createState({button: 'Buy', text: 'You’re Pro'}),
  'paywall-refused': createState({
    control: ['billing.setRefusing', true],
    button: 'Buy',
    text: 'The store declined',
  }),
  'paywall-offline': createState({
    control: ['connectivity.setOnline', false],
    text: 'The store needs a connection',
  }),
  'paywall-nothing-to-restore': createState({
    button: 'Restore purchases',
    text: 'Nothing to restore',
  }),
  'paywall-no-store': createState({
    control: ['billing.setConfigured', false],
    text: 'Pro isn’t on sale here',
  }),
};
