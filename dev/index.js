// Entry of debug builds: the real radio and storage, with a fake age check and a fake store.
import {createPhoneServices} from '../src/native/createPhoneServices';
import {startPhoneApp} from '../startPhoneApp';
import {createFakeAgeVerifier} from './ageVerifier.fake';
import {createFakeBilling} from './billing.fake';

const services = createPhoneServices();
const {clock, connectivity} = services;

startPhoneApp({
  ...services,
  ageVerifier: createFakeAgeVerifier({clock, connectivity}),
  billing: createFakeBilling({clock, connectivity}),
});
