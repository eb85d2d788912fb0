import {createAppLifecycle} from '../../src/native/createAppLifecycle';
import {SubscriptionEmitter} from './doubles/reactNative';

function setUpLifecycle(currentState) {
  const emitter = new SubscriptionEmitter();
  const AppState = {
    currentState,
    addEventListener: (name, listener) => emitter.addListener(name, listener),
  };
  return {
    appLifecycle: createAppLifecycle({AppState}),
    listener: jest.fn(),
    changeState(state) {
      AppState.currentState = state;
      emitter.emit('change', state);
    },
  };
}

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('the state %s gives isForeground %s', (state, isForeground) => {
  expect(setUpLifecycle(state).appLifecycle.isForeground()).toBe(isForeground);
});

test('reports only changes between foreground and background', () => {
  const {appLifecycle, listener, changeState} = setUpLifecycle('active');
  appLifecycle.subscribe(listener);

  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(
    changeState,
  );

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('stops reporting after unsubscribing', () => {
  const {appLifecycle, listener, changeState} = setUpLifecycle('active');
  const unsubscribe = appLifecycle.subscribe(listener);

  unsubscribe();
  changeState('background');

  expect(listener).not.toHaveBeenCalled();
});
