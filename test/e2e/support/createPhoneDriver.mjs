const METHOD_NAMES = [
  'start',
  'restart',
  'control',
  'stallService',
  'returnToApp',
  'crashScreen',
  'advanceTime',
  'pauseTime',
  'receiveBuzz',
  'removePerson',
  'mutePerson',
  'setFontScale',
];

/** Returns the `phone` argument of a state. Each method calls its namesake in `test/e2e/page/main.js`. */
export function createPhoneDriver(page) {
  const createMethod =
    methodName =>
    (...methodArgs) =>
      page.evaluate(({name, args}) => window.phone[name](...args), {
        name: methodName,
        args: methodArgs,
      });
  return Object.fromEntries(
    METHOD_NAMES.map(name => [name, createMethod(name)]),
  );
}
