import {useId} from 'react';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import {useTheme} from '../../components/ThemeProvider';

const SIZE = 160;

/** The mark of the launcher icon, at the size that the native launch screens draw it. */
export function AppMark() {
  const color = useTheme().colors.onHeader;
  const gradientId = useId();

  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="24 24 60 60">
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={45.74}
          y1={42.2}
          x2={64.18}
          y2={43.82}
        >
          <Stop offset="0" stopColor={color} stopOpacity={0} />
          <Stop offset="1" stopColor={color} stopOpacity={0.65} />
        </LinearGradient>
      </Defs>
      <Path
        d="M54 54L40.23 34.34A24 24 0 0 1 70.97 37.03Z"
        fill={`url(#${gradientId})`}
      />
      <G fill="none" stroke={color} strokeLinecap="round">
        <Path
          d="M31.59 62.6A24 24 0 1 1 45.4 76.41M54 54L70.97 37.03"
          strokeWidth={3}
        />
        <Circle
          cx={54}
          cy={54}
          r={13.44}
          strokeWidth={2.1}
          strokeOpacity={0.55}
        />
      </G>
      <Circle cx={54} cy={54} r={4.8} fill={color} />
      <Circle cx={37.03} cy={70.97} r={4.44} fill={color} />
    </Svg>
  );
}
