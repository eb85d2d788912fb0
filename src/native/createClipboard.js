/** Creates the `clipboard` service from @react-native-clipboard/clipboard. */
export function createClipboard({Clipboard}) {
  return {copyText: text => Clipboard.setString(text)};
}
