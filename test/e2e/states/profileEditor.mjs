import {EXTREME_CARD} from '../support/cards.mjs';
import {press} from '../support/press.mjs';

async function openSetup({page, phone}) {
  await phone.start({stage: 'profile'});
  await page.getByText('Make your card').waitFor();
}

async function openEditor({page, phone}, options) {
  await phone.start(options);
  await press(page, 'Profile', 'tab');
  await press(page, 'Edit profile');
}

function enterText(page, name, text) {
  return page.getByRole('textbox', {name}).fill(text);
}

/** Returns the state in which the link editor has refused `input` for `typeName`. */
function createLinkErrorState(typeName, input) {
  return async ({page, phone}) => {
    await openSetup({page, phone});
    await press(page, 'Add a link');
    await press(page, typeName);
    await page.getByRole('textbox').fill(input);
    await press(page, 'Add link');
  };
}

export const states = {
  'editor-setup-empty': openSetup,
  'editor-setup-errors': async ({page, phone}) => {
    await openSetup({page, phone});
    await enterText(page, 'Username', 'ab');
    await press(page, 'Save');
    await page.getByText('3–20 characters').waitFor();
  },
  'editor-username-characters': async ({page, phone}) => {
    await openEditor({page, phone});
    await enterText(page, 'Username', 'sunny dev');
    await press(page, 'Save');
    await page.getByText('with no spaces').waitFor();
  },
  'editor-filled': context => openEditor(context),
  'editor-extreme': context => openEditor(context, {profile: EXTREME_CARD}),
  'editor-new-profile-errors': async ({page, phone}) => {
    await phone.start({isPro: true});
    await press(page, 'Profile', 'tab');
    await press(page, 'Add profile');
    await press(page, 'Save');
    await page.getByText('Give this profile a name').waitFor();
  },
  'editor-interest-picker': async ({page, phone}) => {
    await openEditor({page, phone});
    await press(page, 'See all');
  },
  'editor-interest-no-result': async ({page, phone}) => {
    await openEditor({page, phone});
    await press(page, 'See all');
    await page.getByRole('searchbox').fill('quidditch');
  },
  'editor-interest-limit': async ({page, phone}) => {
    await openEditor({page, phone}, {profile: EXTREME_CARD});
    await press(page, 'Travel', 'checkbox');
  },
  'editor-link-add': async ({page, phone}) => {
    await openSetup({page, phone});
    await press(page, 'Add a link');
    await press(page, 'Instagram');
  },
  'editor-link-types': async ({page, phone}) => {
    await openSetup({page, phone});
    await press(page, 'Add a link');
  },
  'editor-link-edit': async ({page, phone}) => {
    await openEditor({page, phone});
    await page.getByRole('button', {name: 'sunny.dev'}).click();
  },
  'editor-link-error-handle': createLinkErrorState('Instagram', 'sunny dev'),
  'editor-link-error-number': createLinkErrorState('WhatsApp', '07400 123456'),
  'editor-link-error-email': createLinkErrorState('E-mail', 'sunny@example'),
  'editor-photo-source': async ({page, phone}) => {
    await openEditor({page, phone});
    await press(page, 'Change photo');
  },
  'editor-photo-processing': async ({page, phone}) => {
    await openEditor({page, phone});
    await phone.stallService('photoPicker.pickPhoto');
    await press(page, 'Change photo');
    await press(page, 'Choose from gallery');
    await page.getByRole('progressbar').waitFor();
  },
  'editor-photo-error': async ({page, phone}) => {
    await openSetup({page, phone});
    await phone.control('photoPicker.setResult', {error: 'permission_denied'});
    await press(page, 'Add a photo');
    await press(page, 'Take a photo');
    await page.getByText('No camera or photo access').waitFor();
  },
  'editor-save-failed': async ({page, phone}) => {
    await openEditor({page, phone});
    await phone.control('databaseDriver.setWriteFailing', true);
    await press(page, 'Save');
    await page.getByText('free storage').waitFor();
  },
  'editor-unsaved-changes': async ({page, phone}) => {
    await openEditor({page, phone});
    await enterText(page, 'Username', 'sunny_side');
    await press(page, 'Back');
  },
};
