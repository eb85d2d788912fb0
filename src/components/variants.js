/** Color keys of the `variant` prop of buttons, chips, tags and icon tiles. */
const VARIANTS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  tonal: {background: 'primaryContainer', foreground: 'onPrimaryContainer'},
  muted: {background: 'surfaceMuted', foreground: 'textSecondary'},
  danger: {background: 'error', foreground: 'onError'},
  dangerTonal: {background: 'errorContainer', foreground: 'error'},
  text: {foreground: 'primary'},
  dangerText: {foreground: 'error'},
  plain: {foreground: 'textSecondary'},
  inverseText: {foreground: 'inversePrimary'},
  header: {foreground: 'onHeader'},
  headerTile: {background: 'headerTile', foreground: 'onHeader'},
  headerChip: {background: 'headerChip', foreground: 'onHeader'},
  headerButton: {background: 'headerButton', foreground: 'onHeaderButton'},
};

/** Returns the `backgroundStyle` and the `foreground` color key of `variant`. */
export function resolveVariant(variant, colors) {
  const {background, foreground} = VARIANTS[variant];
  return {
    backgroundStyle: background && {backgroundColor: colors[background]},
    foreground,
  };
}
