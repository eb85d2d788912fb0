import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {launchBrowser, monitorPage} from './support/browser.mjs';
import {swipeLeft} from './support/gestures.mjs';
import {press} from './support/press.mjs';
import {startPreviewServer} from './support/servers.mjs';
import {
  buyPro,
  completeSetup,
  findRow,
  passAgeCheckAndPermissions,
  saveContact,
  saveProfile,
  turnOnRadar,
  waitForText,
} from './support/steps.mjs';

// Covers the first load, which bundles the dependencies, on a slow machine.
const ACTION_TIMEOUT_MS = 90000;
const USERNAME_A = 'alex_a';
const USERNAME_B = 'robin_b';

let server;
let browser;

before(async () => {
  server = await startPreviewServer();
  browser = await launchBrowser();
});

after(async () => {
  await browser?.close();
  await server?.close();
});

/** Runs `runJourney` on a new preview. It also fails on a console error or a request that leaves localhost. */
function testJourney(title, runJourney) {
  test(title, async () => {
    const page = await browser.newPage({viewport: {width: 1280, height: 920}});
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const {consoleErrors, externalUrls} = monitorPage(page);
    try {
      await page.goto(server.url);
      await runJourney({
        page,
        panel: page.getByRole('complementary'),
        phoneA: page.getByTitle('Phone A').contentFrame(),
        phoneB: page.getByTitle('Phone B').contentFrame(),
      });
    } catch (error) {
      await page.screenshot({path: `build/e2e/${title}.png`});
      throw new Error([error.message, ...consoleErrors].join('\n'), {
        cause: error,
      });
    } finally {
      await page.close();
    }
    assert.deepEqual(consoleErrors, []);
    assert.deepEqual(externalUrls, []);
  });
}

testJourney(
  'after setup, both phones list each other',
  async ({phoneA, phoneB}) => {
    await completeSetup(phoneA, USERNAME_A);

    await findRow(phoneA, USERNAME_B)
      .locator('img')
      .waitFor({state: 'attached'});
    await findRow(phoneB, USERNAME_A).waitFor();
  },
);

testJourney('a saved contact survives a reload', async ({page, phoneA}) => {
  await completeSetup(phoneA, USERNAME_A);
  await saveContact(phoneA, USERNAME_B);

  await page.reload();

  await press(phoneA, 'Contacts', 'tab');
  await findRow(phoneA, USERNAME_B).waitFor();
});

testJourney(
  'a picked photo reaches the other phone',
  async ({page, phoneA, phoneB}) => {
    await passAgeCheckAndPermissions(phoneA);
    const buffer = await page.screenshot({type: 'jpeg'});
    await press(phoneA, 'Add a photo');
    const [fileChooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      press(phoneA, 'Choose from gallery'),
    ]);

    await fileChooser.setFiles({
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer,
    });
    await phoneA.getByRole('button', {name: 'Change photo'}).waitFor();
    await saveProfile(phoneA, USERNAME_A);
    await turnOnRadar(phoneA);

    await findRow(phoneB, USERNAME_A)
      .locator('img')
      .waitFor({state: 'attached'});
  },
);

testJourney('Escape closes a dialog', async ({page, phoneB}) => {
  await findRow(phoneB, 'mara_k').click();
  await press(phoneB, 'Block');
  await phoneB.getByRole('dialog').waitFor();

  await page.keyboard.press('Escape');

  await phoneB.getByRole('dialog').waitFor({state: 'detached'});
});

testJourney('a swipe deletes a contact', async ({phoneB}) => {
  await saveContact(phoneB, 'mara_k');

  await swipeLeft(findRow(phoneB, 'mara_k'));
  await press(phoneB, 'Delete');

  await waitForText(phoneB, 'No contacts yet');
});

testJourney(
  'buying Pro fills History with the people nearby',
  async ({phoneB}) => {
    await buyPro(phoneB);

    await findRow(phoneB, 'mara_k').getByText('Nearby now').waitFor();
  },
);

testJourney(
  'a buzz shows a banner on Phone B, whose Block hides the sender',
  async ({phoneA, phoneB}) => {
    await completeSetup(phoneA, USERNAME_A);
    await buyPro(phoneA);
    await press(phoneA, 'Radar', 'tab');
    await findRow(phoneA, USERNAME_B).click();
    await waitForText(phoneB, '7 nearby');

    await press(phoneA, 'Buzz');
    await press(phoneA, 'Send buzz');
    await waitForText(phoneB, `${USERNAME_A} buzzed you`);
    await phoneB.getByRole('button', {name: /^Block/}).click();
    await press(phoneB.getByRole('dialog'), 'Block');

    await waitForText(phoneB, '6 nearby');
    // The dialog and the banner, which is also named after the sender, animate out.
    await phoneB.getByRole('dialog').waitFor({state: 'detached'});
    await findRow(phoneB, USERNAME_A).first().waitFor({state: 'detached'});
  },
);

testJourney(
  'switching profile changes the card that the other phone lists',
  async ({phoneA, phoneB}) => {
    await completeSetup(phoneA, USERNAME_A);
    await buyPro(phoneA);
    await press(phoneA, 'Profile', 'tab');
    await press(phoneA, 'Add profile');
    await phoneA.getByRole('textbox', {name: 'Profile name'}).fill('Work');
    await saveProfile(phoneA, 'alex_work');

    await press(phoneA, 'Work', 'radio');

    await findRow(phoneB, 'alex_work').waitFor();
  },
);

testJourney(
  'a buzz notification opens its sender, even after the app was killed',
  async ({page, panel, phoneB}) => {
    await buyPro(phoneB);
    await press(phoneB, 'Profile', 'tab');
    await press(phoneB, 'Background radar', 'switch');
    await press(panel, 'Phone B', 'tab');
    await waitForText(panel, 'Radar is on');
    await press(panel, 'Lock');
    await press(panel, 'Room', 'tab');
    await press(panel.getByRole('group', {name: 'mara_k'}), 'Buzz B');
    await waitForText(page, 'Contents hidden');
    await press(panel, 'Phone B', 'tab');
    await press(panel, 'Kill app');

    await panel.getByRole('button', {name: /mara_k buzzed you/}).click();

    await phoneB.getByRole('heading', {name: 'mara_k'}).waitFor();
  },
);

testJourney('Reset returns a phone to Welcome', async ({panel, phoneA}) => {
  await passAgeCheckAndPermissions(phoneA);

  await press(panel, 'Reset');

  await waitForText(phoneA, 'Verify with Google');
});
