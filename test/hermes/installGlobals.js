import {encodeUtf8} from '../../src/domain/bytes';

// React Native provides these globals and the Hermes command line does not. An entry
// file imports this module first, because libraries read them while they load.
globalThis.TextEncoder = class {
  encode = encodeUtf8;
};
