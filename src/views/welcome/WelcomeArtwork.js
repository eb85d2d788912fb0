import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {PORTRAITS} from '../../assets/portraits';
import {spacing} from '../../assets/theme';
import {RadarDial, RadarMarker} from '../../components/RadarDial';
import {useTheme} from '../../components/ThemeProvider';
import {Portrait} from './Portrait';

const MAX_DIAL_SIZE = 300;
const WINDOW_HEIGHT_RATIO = 0.32;

/** `sizeRatio` is a fraction of the dial's size. */
const MARKERS = [
  {name: 'glasses', sizeRatio: 0.22, radiusRatio: 0, angleDegrees: 0},
  {name: 'bob', sizeRatio: 0.18, radiusRatio: 0.5, angleDegrees: 56},
  {name: 'curls', sizeRatio: 0.18, radiusRatio: 0.5, angleDegrees: 232},
  {name: 'bun', sizeRatio: 0.155, radiusRatio: 0.72, angleDegrees: 318},
  {name: 'beard', sizeRatio: 0.155, radiusRatio: 0.72, angleDegrees: 134},
  {name: 'cropped', sizeRatio: 0.13, radiusRatio: 1, angleDegrees: 16},
  {name: 'waves', sizeRatio: 0.13, radiusRatio: 1, angleDegrees: 276},
];

/** A sweeping radar with drawn people. It yields its space to the text when that is large. */
export function WelcomeArtwork() {
  const {isLargeText} = useTheme();
  const {height} = useWindowDimensions();
  const dialSize = Math.min(height * WINDOW_HEIGHT_RATIO, MAX_DIAL_SIZE);

  if (isLargeText) {
    return null;
  }
  return (
    <View style={styles.artwork}>
      <RadarDial size={dialSize} isSweeping>
        {MARKERS.map(({name, sizeRatio, ...position}) => (
          <RadarMarker key={name} size={dialSize * sizeRatio} {...position}>
            <Portrait portrait={PORTRAITS[name]} size={dialSize * sizeRatio} />
          </RadarMarker>
        ))}
      </RadarDial>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.small,
  },
});
