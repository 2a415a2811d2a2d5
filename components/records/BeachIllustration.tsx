import {useWindowDimensions, View} from 'react-native';
import Svg, {Circle, ClipPath, Defs, G, Path, Rect} from 'react-native-svg';

/** A drawing, with the same colours in light and dark. */
export function BeachIllustration() {
  const size = Math.min(220, useWindowDimensions().height / 4);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Defs>
          <ClipPath id="beachCircle">
            <Circle cx={100} cy={100} r={100} />
          </ClipPath>
        </Defs>
        <G clipPath="url(#beachCircle)">
          <Rect width={200} height={200} fill="#CDE9F8" />
          <Circle cx={125} cy={32} r={13} fill="#FFE2A8" />
          <Path d="M0 42C40 32 58 58 96 65H0Z" fill="#7C9C8B" />
          <Rect y={64} width={200} height={60} fill="#3FA3D8" />
          <Path d="M0 93C60 74 120 114 200 88V200H0Z" fill="#F4FAFD" />
          <Path d="M0 101C60 82 120 122 200 96V200H0Z" fill="#E8D5AD" />
        </G>
      </Svg>
    </View>
  );
}
