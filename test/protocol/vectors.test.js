import {MessageType} from '../../src/protocol/messages';
import {replayVectors} from './replayVectors';
import vectors from './vectors.json';

test.each(replayVectors())('vector: $name', ({actual, expected}) => {
  expect(actual).toEqual(expected);
});

test('every message type has a vector', () => {
  const typeNames = vectors.frames.map(frame => frame.typeName);

  expect(typeNames).toEqual(Object.keys(MessageType));
});
