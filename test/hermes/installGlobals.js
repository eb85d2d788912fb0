import {encodeUtf8} from '../../src/domain/bytes';

// React Native has these built-ins and the older Hermes of the command line does not.
// An entry file imports this module first, because libraries read them while they load.

globalThis.TextEncoder = class {
  encode = encodeUtf8;
};

// eslint-disable-next-line no-extend-native
Object.defineProperty(Array.prototype, 'at', {
  value(index) {
    return this[index < 0 ? this.length + index : index];
  },
});
