import {MessageType} from '../../src/protocol/messages';
import {buildSummary, getSecretKey} from '../protocol/fixtures';
import {createRoom} from './support/room';
import {
  buildBuzz,
  buildHello,
  createScriptedPeer,
  listMessages,
} from './support/scriptedPeer';

const summary = buildSummary('alex', {sequenceNumber: 2});

async function startRecipient() {
  const room = createRoom();
  const mara = room.addPhone('mara');
  await room.advance(0);
  const buildOwnBuzz = overrides =>
    buildBuzz({
      summary,
      senderName: 'alex',
      recipientName: 'mara',
      recipientId: mara.getEphemeralId(),
      ...overrides,
    });

  /** Sends `buzz` on a new connection, and resolves whether it was acknowledged. */
  async function sendBuzz(buzz, helloSummary = summary) {
    const link = await createScriptedPeer(room).connectTo(mara, {
      greeting: [buildHello(helloSummary), buzz],
    });
    await room.advance(1000);
    return listMessages(link, MessageType.BUZZ_ACK).length > 0;
  }

  async function reconfigure(overrides) {
    mara.configure(overrides);
    await room.advance(0);
  }

  return {mara, buildOwnBuzz, sendBuzz, reconfigure};
}

test('a replayed buzz is acknowledged and dropped', async () => {
  const {mara, buildOwnBuzz, sendBuzz} = await startRecipient();
  await sendBuzz(buildOwnBuzz());

  const isAcknowledged = await sendBuzz(buildOwnBuzz());

  expect(isAcknowledged).toBe(true);
  expect(mara.buzzes).toHaveLength(1);
});

test('a buzz bound to the previous ID is accepted', async () => {
  const {mara, buildOwnBuzz, sendBuzz, reconfigure} = await startRecipient();
  const buzz = buildOwnBuzz();
  await reconfigure({sequenceNumber: 2});

  await sendBuzz(buzz);

  expect(mara.buzzes).toHaveLength(1);
});

test('a buzz bound to an older ID is dropped', async () => {
  const {mara, buildOwnBuzz, sendBuzz, reconfigure} = await startRecipient();
  const buzz = buildOwnBuzz();
  await reconfigure({sequenceNumber: 2});
  await reconfigure({sequenceNumber: 3});

  await sendBuzz(buzz);

  expect(mara.buzzes).toEqual([]);
});

test.each([
  ["in another's name", {senderName: 'impostor'}],
  ['for another recipient', {recipientName: 'noor'}],
  ['whose payload names another sender', {from: 'a91f3c00'}],
])('a buzz %s is dropped without acknowledgement', async (_, overrides) => {
  const {mara, buildOwnBuzz, sendBuzz} = await startRecipient();

  const isAcknowledged = await sendBuzz(buildOwnBuzz(overrides));

  expect(isAcknowledged).toBe(false);
  expect(mara.buzzes).toEqual([]);
});

test('a buzz with an older summary is dropped', async () => {
  const {mara, buildOwnBuzz, sendBuzz} = await startRecipient();
  await sendBuzz(buildOwnBuzz());
  const olderSummary = buildSummary('alex', {sequenceNumber: 1, rotation: 1});

  await sendBuzz(
    buildOwnBuzz({summary: olderSummary, messageId: '33'.repeat(16)}),
    olderSummary,
  );

  expect(mara.buzzes).toHaveLength(1);
});

test("a buzz bound to the ID of the phone's previous profile is not acknowledged", async () => {
  const {buildOwnBuzz, sendBuzz, reconfigure} = await startRecipient();
  const buzz = buildOwnBuzz({recipientName: 'work'});
  await reconfigure({secretKey: getSecretKey('work')});

  const isAcknowledged = await sendBuzz(buzz);

  expect(isAcknowledged).toBe(false);
});
