import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';

/** The preview's `MapComponent`: a drawn street map, the same for every position, that loads no tile. */
export function MapStandIn({style}) {
  return (
    <View style={style} role="img" aria-label="Map">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 200"
        preserveAspectRatio="xMidYMid slice"
      >
        <Path d="M0 0h360v200H0z" fill="#ECE8DF" />
        <Path d="M232 8l92 14-10 62-92-14z" fill="#C9E4BE" />
        <Path
          d="M-10 150c70-30 110 40 200 36s110-40 180-30"
          fill="none"
          stroke="#AAD3F0"
          strokeWidth={22}
        />
        <G fill="none" stroke="#FFFFFF">
          <Path
            d="M-10 42l380 58M70-10L38 210M226-10l-34 220"
            strokeWidth={9}
          />
          <Path
            d="M-10 92l380 58M146-10l-32 220M334-10l-32 220M60 8l160 24"
            strokeWidth={4}
          />
        </G>
        <Path
          d="M180 100c-9-13-15-19-15-28a15 15 0 0 1 30 0c0 9-6 15-15 28z"
          fill="#EA4335"
        />
        <Circle cx={180} cy={72} r={5} fill="#FFFFFF" />
      </Svg>
    </View>
  );
}
