import {View} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {colors} from '../theme';

/** Chalkspot's mark: a weight plate drawn as a C, with a spot in its opening. */
const Logo = ({size}: {size: number}): React.JSX.Element => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={26} fill={colors.primary} />
      <Path
        d="M64.4 30.3A25 25 0 1 0 64.4 69.7"
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={13}
        strokeLinecap="round"
      />
      <Circle cx={49} cy={50} r={5} fill={colors.onPrimary} />
      <Circle cx={74} cy={50} r={8} fill={colors.gradientEnd} />
    </Svg>
  </View>
);

export default Logo;
