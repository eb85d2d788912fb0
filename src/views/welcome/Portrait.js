import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Ellipse, G, Path} from 'react-native-svg';
import {PORTRAIT_LINE_COLOR} from '../../assets/portraits';
import {radius} from '../../assets/theme';
import {useTheme} from '../../components/ThemeProvider';

const RING_WIDTH = 2.5;

/** Draws `portrait`, an entry of `PORTRAITS`, in a ringed circle `size` dp across. */
export function Portrait({portrait, size}) {
  const {colors} = useTheme();
  const {background, skin, hair, shirt, backHairPath, hairPath, hasGlasses} =
    portrait;
  const drawingSize = size - 2 * RING_WIDTH;

  return (
    <View
      style={[
        styles.circle,
        {backgroundColor: background, borderColor: colors.onHeader},
      ]}
    >
      <Svg width={drawingSize} height={drawingSize} viewBox="4 2 92 92">
        {backHairPath && <Path d={backHairPath} fill={hair} />}
        <Path d="M14 104Q14 75 50 75Q86 75 86 104Z" fill={shirt} />
        <G fill={skin}>
          <Path d="M42 62h16v14a8 7 0 0 1-16 0Z" />
          <Ellipse cx={50} cy={46} rx={19} ry={22} />
          <Circle cx={31} cy={49} r={4} />
          <Circle cx={69} cy={49} r={4} />
        </G>
        <Path d={hairPath} fill={hair} />
        <G fill={PORTRAIT_LINE_COLOR}>
          <Circle cx={42} cy={47} r={2.2} />
          <Circle cx={58} cy={47} r={2.2} />
        </G>
        <G
          fill="none"
          stroke={PORTRAIT_LINE_COLOR}
          strokeWidth={1.8}
          strokeLinecap="round"
        >
          <Path d="M44.5 57q5.5 5 11 0" />
          {hasGlasses && (
            <Path d="M48.5 47a6.5 6.5 0 1 0 0 .1M64.5 47a6.5 6.5 0 1 0 0 .1M48.5 46h3" />
          )}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderWidth: RING_WIDTH,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
