// Entry of release builds. Debug builds load dev/index.js.
import {createPhoneServices} from './src/native/createPhoneServices';
import {startPhoneApp} from './startPhoneApp';

startPhoneApp(createPhoneServices());
