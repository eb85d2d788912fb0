import {encodeBase64} from '../../../src/domain/bytes';
import {RadioErrorCode} from '../../../src/domain/radio';
import {IMPLEMENTATIONS} from './contractSubjects';
import {CREDENTIALS, createRadioScenario} from './radioScenario';

const FAILURE = {code: RadioErrorCode.WIFI_DIRECT_FAILED};
const MESSAGE = Uint8Array.from({length: 10000}, (_, index) => index);

describe.each(IMPLEMENTATIONS)('Wi-Fi Direct of %s', (_, createMedium) => {
  let scenario;
  let owner;
  let member;

  beforeEach(() => {
    scenario = createRadioScenario(createMedium);
    owner = scenario.addRadio();
    member = scenario.addRadio();
  });

  afterEach(() => {
    expect(owner.controls.getViolations()).toEqual([]);
  });

  test('is available on Android with Wi-Fi on', async () => {
    expect(await owner.wifiDirect.isAvailable()).toBe(true);
  });

  test('is unavailable on iOS', async () => {
    const {wifiDirect} = scenario.addRadio({platform: 'ios'});

    expect(await wifiDirect.isAvailable()).toBe(false);
    await expect(wifiDirect.createGroup(CREDENTIALS)).rejects.toMatchObject(
      FAILURE,
    );
  });

  test('is unavailable with Wi-Fi off', async () => {
    owner.controls.setWifiDirectAvailable(false);

    expect(await owner.wifiDirect.isAvailable()).toBe(false);
  });

  test('allows one group at a time', async () => {
    await scenario.formGroup(owner, member);

    expect(await owner.wifiDirect.isAvailable()).toBe(false);
    await expect(
      owner.wifiDirect.createGroup(CREDENTIALS),
    ).rejects.toMatchObject(FAILURE);
  });

  test("carries a member's binary message to the owner", async () => {
    await scenario.formGroup(owner, member);
    const reception = owner.wifiDirect.receive(MESSAGE.length);

    await scenario.waitFor(member.wifiDirect.send(MESSAGE));

    expect(encodeBase64(await reception)).toBe(encodeBase64(MESSAGE));
  });

  test.each([1, 3000])(
    'rejects a message whose byte count exceeds the limit by %i',
    async excessByteCount => {
      await scenario.formGroup(owner, member);
      const reception = owner.wifiDirect.receive(
        MESSAGE.length - excessByteCount,
      );

      member.wifiDirect.send(MESSAGE);

      await expect(scenario.waitFor(reception)).rejects.toMatchObject(FAILURE);
    },
  );

  test('rejects a send while the owner is not receiving', async () => {
    await scenario.formGroup(owner, member);

    await expect(
      scenario.waitFor(member.wifiDirect.send(MESSAGE)),
    ).rejects.toMatchObject(FAILURE);
  });

  test('rejects a join with the wrong passphrase', async () => {
    await scenario.waitFor(owner.wifiDirect.createGroup(CREDENTIALS));

    const join = member.wifiDirect.joinGroup({
      ...CREDENTIALS,
      passphrase: 'wrong-passphrase',
    });

    await expect(scenario.waitFor(join)).rejects.toMatchObject(FAILURE);
  });

  test('rejects a receive outside a group', async () => {
    await expect(owner.wifiDirect.receive(1)).rejects.toMatchObject(FAILURE);
  });

  test('leaveGroup rejects a pending receive', async () => {
    await scenario.formGroup(owner, member);
    const reception = owner.wifiDirect.receive(MESSAGE.length);

    owner.wifiDirect.leaveGroup();

    await expect(reception).rejects.toMatchObject(FAILURE);
  });

  test.each(['createGroup', 'joinGroup'])(
    'leaveGroup during %s rejects it and leaves no group',
    async methodName => {
      await scenario.waitFor(owner.wifiDirect.createGroup(CREDENTIALS));
      const formation = member.wifiDirect[methodName](CREDENTIALS);
      await scenario.clock.advance(100);

      member.wifiDirect.leaveGroup();

      await expect(formation).rejects.toMatchObject(FAILURE);
      await scenario.clock.advance(5000);
      expect(member.controls.isInWifiDirectGroup()).toBe(false);
    },
  );

  test('forms a new group directly after leaveGroup', async () => {
    await scenario.formGroup(owner, member);

    await owner.wifiDirect.leaveGroup();
    await member.wifiDirect.leaveGroup();

    await expect(scenario.formGroup(member, owner)).resolves.toBeUndefined();
  });

  test('leaveGroup resolves outside a group', async () => {
    await expect(owner.wifiDirect.leaveGroup()).resolves.toBeUndefined();
  });

  test('shutDown removes the group', async () => {
    await scenario.formGroup(owner, member);

    await scenario.waitFor(owner.shutDown());

    expect(owner.controls.isInWifiDirectGroup()).toBe(false);
  });
});
