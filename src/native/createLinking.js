/**
 * Creates the `linking` service from React Native's `Linking`. `openURL` rejects without a handler,
 * so `canOpenURL` and the package visibility declarations that it needs are unnecessary.
 */
export function createLinking({Linking}) {
  return {
    async openUrl(url) {
      await Linking.openURL(url);
    },
  };
}
