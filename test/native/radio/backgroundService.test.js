import {RadioErrorCode} from '../../../src/domain/radio';
import {waitForServiceStop} from '../../../src/native/radio/backgroundService';
import {createRadioScenario} from './radioScenario';

const NOTIFICATION = {title: 'Title', body: 'Body', channelName: 'Radar'};

let scenario;
let backgroundService;
let doubles;

beforeEach(() => {
  scenario = createRadioScenario();
  ({backgroundService, doubles} = scenario.addRadio());
});

test('starts with the location type when location is granted', async () => {
  await backgroundService.start(NOTIFICATION);

  expect(doubles.phone.service).toEqual({...NOTIFICATION, usesLocation: true});
});

test('starts without the location type when location is denied', async () => {
  doubles.phone.deniedPermissions = [
    'android.permission.ACCESS_COARSE_LOCATION',
  ];

  await backgroundService.start(NOTIFICATION);

  expect(doubles.phone.service.usesLocation).toBe(false);
});

test('retries without the location type when Android refuses it', async () => {
  doubles.phone.isLocationTypeRefused = true;

  await backgroundService.start(NOTIFICATION);

  expect(doubles.phone.service.usesLocation).toBe(false);
});

test('rejects a start from the background', async () => {
  doubles.phone.isForeground = false;

  await expect(backgroundService.start(NOTIFICATION)).rejects.toMatchObject({
    code: RadioErrorCode.SERVICE_FAILED,
  });
});

test('stop wins over a start that is still pending', async () => {
  await Promise.all([
    backgroundService.start(NOTIFICATION),
    backgroundService.stop(),
  ]);

  expect(await backgroundService.isRunning()).toBe(false);
});

test('reports a service that the system stops', async () => {
  const listener = jest.fn();
  backgroundService.subscribeToStop(listener);
  await backgroundService.start(NOTIFICATION);

  await scenario.waitFor(doubles.radarService.stop());

  expect(listener).toHaveBeenCalledTimes(1);
});

test('unsubscribing from stops removes the native listener', () => {
  const unsubscribe = backgroundService.subscribeToStop(jest.fn());

  unsubscribe();

  expect(doubles.serviceEvents.getListenerCount()).toBe(0);
});

test('the headless task lasts until the service stops', async () => {
  await backgroundService.start(NOTIFICATION);
  const onFinish = jest.fn();
  waitForServiceStop(doubles).then(onFinish);

  await scenario.clock.advance(1000);
  expect(onFinish).not.toHaveBeenCalled();

  await scenario.waitFor(backgroundService.stop());
  expect(onFinish).toHaveBeenCalled();
});

test('the headless task ends at once if the service has already stopped', async () => {
  await waitForServiceStop(doubles);

  expect(doubles.serviceEvents.getListenerCount()).toBe(0);
});
