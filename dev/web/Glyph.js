import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

const STYLE = {font: '1.15em/1 MaterialDesignIcons'};

/** A decorative Material Design icon for the DOM outside the app. */
export function Glyph({name}) {
  return (
    <span aria-hidden style={STYLE}>
      {String.fromCodePoint(glyphMap[name])}
    </span>
  );
}
