import {fireEvent, render, screen} from '@testing-library/react-native';
import {AppText} from '../../src/components/AppText';
import {InputBox} from '../../src/components/InputBox';
import {ThemeProvider} from '../../src/components/ThemeProvider';
import {selectIsAgeVerified} from '../../src/redux/account/accountSlice';
import {withdrawAgeCheck} from '../../src/redux/account/accountThunks';
import {
  selectActiveProfile,
  selectOwnCard,
  selectProfiles,
} from '../../src/redux/profiles/profilesSlice';
import {createProfile} from '../../src/redux/profiles/profileThunks';
import {renderPhones} from '../support/renderPhones';
import {buildDraft} from '../support/setUpPhone';
import {startSimulation} from '../support/startSimulation';

const EMAIL_FIELD = {type: 'email', value: 'sunny@example.com', visible: true};
const TEN_INTERESTS = [
  'hiking',
  'coffee',
  'travel',
  'film',
  'books',
  'chess',
  'tea',
  'wine',
  'rock',
  'pop',
];

/** Opens the Profile tab. With `extraNames`, the account is Pro and has a profile for each. */
async function renderProfileTab({extraNames, ...options} = {}) {
  const simulation = startSimulation();
  const phone = await simulation.addPhone({
    isRadarOn: false,
    isPro: Boolean(extraNames),
    ...options,
  });
  for (const name of extraNames ?? []) {
    await phone.dispatch(
      createProfile(buildDraft({name, username: `sunny_${name}`})),
    );
  }
  const [app] = await renderPhones(simulation, [phone]);
  await app.press('Profile', 'tab');
  return {app, phone};
}

function getProfileNames(phone) {
  return phone.select(selectProfiles).map(profile => profile.name);
}

describe('Profile', () => {
  test('takes a link off the card when its switch is turned off', async () => {
    const {app, phone} = await renderProfileTab({fields: [EMAIL_FIELD]});

    await app.press('Show E-mail, sunny@example.com', 'switch');

    expect(phone.select(selectOwnCard).fields).toEqual([]);
  });

  test('switches the active profile with one press', async () => {
    const {app, phone} = await renderProfileTab({extraNames: ['Work']});

    await app.press('Work', 'radio');

    expect(phone.select(selectActiveProfile).name).toBe('Work');
  });

  test('shows the paywall when a free user adds a profile', async () => {
    const {app} = await renderProfileTab();

    await app.press('Add profile');

    expect(
      app.getByRole('button', {name: 'Restore purchases'}),
    ).toBeOnTheScreen();
  });

  test('explains the limit in place of adding a sixth profile', async () => {
    const {app} = await renderProfileTab({extraNames: ['A', 'B', 'C', 'D']});

    await app.press('Add profile');

    expect(app.getByText('You have all 5 profiles')).toBeOnTheScreen();
  });

  test('renames a profile', async () => {
    const {app, phone} = await renderProfileTab({extraNames: ['Work']});
    await app.press('Manage profiles');
    await app.press('Rename Work');

    await app.enterText('Profile name', 'Office');
    await app.press('Save');

    expect(getProfileNames(phone)).toEqual(['Personal', 'Office']);
  });

  test('says that the radar is off after the active profile is deleted', async () => {
    const {app} = await renderProfileTab({extraNames: ['Work']});
    await app.press('Manage profiles');

    await app.press('Delete Personal');
    await app.press('Delete');
    await app.press('Close');

    expect(app.getByText(/so the radar is off/)).toBeOnTheScreen();
  });

  test('offers no Delete for the last profile', async () => {
    const {app} = await renderProfileTab({extraNames: []});

    await app.press('Manage profiles');

    expect(app.queryByRole('button', {name: /Delete/})).not.toBeOnTheScreen();
  });

  test('shows a locked profile without activating it', async () => {
    const {app, phone} = await renderProfileTab({extraNames: ['Work']});
    await app.perform(() => phone.services.billing.controls.expire());

    await app.press('Work, locked', 'radio');

    expect(app.getByText('sunny_Work')).toBeOnTheScreen();
    expect(phone.select(selectActiveProfile).name).toBe('Personal');
  });
});

describe('the profile button on Radar', () => {
  test('switches between two profiles with one press', async () => {
    const {app} = await renderProfileTab({
      extraNames: ['Work'],
      isRadarOn: true,
    });
    await app.press('Radar', 'tab');

    await app.press('Personal, switch to Work');

    expect(app.getByText('Visible as sunny_Work')).toBeOnTheScreen();
  });

  test('offers a menu of three profiles', async () => {
    const {app, phone} = await renderProfileTab({
      extraNames: ['Work', 'Festival'],
    });
    await app.press('Radar', 'tab');
    await app.press('Personal, switch profile');

    await app.press('Festival', 'radio');

    expect(phone.select(selectActiveProfile).name).toBe('Festival');
  });
});

describe('Profile editor', () => {
  async function renderEditor(options) {
    const rendered = await renderProfileTab(options);
    await rendered.app.press('Edit profile');
    return rendered;
  }

  test('returns to a Profile that shows the saved username', async () => {
    const {app} = await renderEditor();

    await app.enterText('Username', 'sunny_new');
    await app.press('Save');

    expect(app.getByText('sunny_new')).toBeOnTheScreen();
  });

  test('keeps unsaved changes when the user declines to discard them', async () => {
    const {app} = await renderEditor();
    await app.enterText('Username', 'sunny_new');

    await app.press('Back');
    await app.press('Keep editing');

    expect(app.getByLabelText('Username')).toHaveDisplayValue('sunny_new');
  });

  test('leaves the profile unchanged when the user discards', async () => {
    const {app} = await renderEditor();
    await app.enterText('Username', 'sunny_new');

    await app.press('Back');
    await app.press('Discard');

    expect(app.getByText('sunny_dev')).toBeOnTheScreen();
  });

  test('refuses an eleventh interest', async () => {
    const {app} = await renderEditor({interests: TEN_INTERESTS});

    await app.press('Jazz', 'checkbox');

    expect(app.getByRole('checkbox', {name: 'Jazz'})).not.toBeChecked();
  });

  test('removes a link', async () => {
    const {app, phone} = await renderEditor({fields: [EMAIL_FIELD]});
    await app.press(/sunny@example.com/);

    await app.press('Remove');
    await app.press('Save');

    expect(phone.select(selectActiveProfile).fields).toEqual([]);
  });

  test('adds a profile', async () => {
    const {app, phone} = await renderProfileTab({extraNames: []});
    await app.press('Add profile');

    await app.enterText('Profile name', 'Work');
    await app.enterText('Username', 'sunny_work');
    await app.press('Jazz', 'checkbox');
    await app.press('Save');

    expect(getProfileNames(phone)).toEqual(['Personal', 'Work']);
  });
});

test('verifies the age again after the check was withdrawn', async () => {
  const simulation = startSimulation();
  const phone = await simulation.addPhone({isRadarOn: false});
  await phone.dispatch(withdrawAgeCheck());
  const [app] = await renderPhones(simulation, [phone]);

  await app.press('Verify again');
  await app.press('Verify with Google');

  expect(phone.select(selectIsAgeVerified)).toBe(true);
});

test('an input shows typed text before its owner passes it back', () => {
  render(<InputBox aria-label="Name" value="" onChangeText={() => {}} />, {
    wrapper: ThemeProvider,
  });

  fireEvent.changeText(screen.getByLabelText('Name'), 'a');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('a');
});

test('a long address can wrap after its separators', () => {
  render(<AppText>maximilian@research.example.com</AppText>, {
    wrapper: ThemeProvider,
  });

  expect(
    screen.getByText('maximilian@\u200Bresearch.\u200Bexample.\u200Bcom'),
  ).toBeOnTheScreen();
});
