import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {avatarBackgrounds, radius} from '../assets/theme';
import {getThumbnailUri} from '../domain/card';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {useTheme} from './ThemeProvider';
import {FADE_IN} from './transitions';

/** Returns the first character of the first two words of `username`, which can be an invalid draft. */
function getInitials(username) {
  const words = username.match(/[a-z0-9]+/gi) ?? [];
  return words
    .slice(0, 2)
    .map(word => word[0].toUpperCase())
    .join('');
}

function getBackgroundColor(username) {
  const sum = Array.from(username).reduce(
    (total, character) => total + character.codePointAt(0),
    0,
  );
  return avatarBackgrounds[sum % avatarBackgrounds.length];
}

/**
 * A round photo over the initials of `username`, hidden from screen readers.
 * `thumb` is a base64 JPEG or null; one that arrives after mounting fades in.
 * `ringWidth` draws a ring, for use on the header color.
 */
export function Avatar({username, thumb, size = 48, ringWidth = 0}) {
  const {colors} = useTheme();
  const [initialThumb] = useState(thumb);
  const initials = getInitials(username);
  const circleStyle = {
    width: size,
    height: size,
    borderWidth: ringWidth,
    borderColor: colors.onHeader,
    backgroundColor: getBackgroundColor(username),
  };

  return (
    <View aria-hidden style={[styles.circle, circleStyle]}>
      {initials ? (
        <AppText
          variant="heading"
          allowFontScaling={false}
          color="onAvatar"
          style={{fontSize: size * 0.36, lineHeight: size * 0.48}}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="account" size={size * 0.6} color="onAvatar" />
      )}
      {thumb ? (
        <Animated.View
          entering={thumb === initialThumb ? undefined : FADE_IN}
          style={StyleSheet.absoluteFill}
        >
          <Image
            source={{uri: getThumbnailUri(thumb)}}
            fadeDuration={0}
            accessibilityIgnoresInvertColors
            style={styles.photo}
          />
        </Animated.View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  photo: {flex: 1, borderRadius: radius.pill},
});
