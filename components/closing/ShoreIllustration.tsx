import {View, type StyleProp, type ViewStyle} from 'react-native';
import Svg, {Circle, Path, Rect} from 'react-native-svg';

/** A wide drawing that fills `style`, with the same colours in light and dark. */
export function ShoreIllustration({style}: {style: StyleProp<ViewStyle>}) {
  return (
    <View aria-hidden style={style}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 170"
        preserveAspectRatio="xMidYMid slice">
        <Rect width={360} height={170} fill="#CDE9F8" />
        <Circle cx={262} cy={26} r={16} fill="#FFE2A8" />
        <Path d="M0 6C70 -2 130 38 224 52H0Z" fill="#A3BBAE" />
        <Rect y={52} width={360} height={80} fill="#3FA3D8" />
        <Path d="M0 20C50 22 90 50 146 61C100 70 50 74 0 74Z" fill="#7C9C8B" />
        <Path
          d="M254 64h32M46 84h32M136 96h48M286 100h34"
          stroke="#8CC8E8"
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Path d="M0 112C110 96 230 140 360 120V170H0Z" fill="#F4FAFD" />
        <Path d="M0 124C110 108 230 152 360 132V170H0Z" fill="#DCC79C" />
        <Path d="M0 142C110 126 230 168 360 150V170H0Z" fill="#E8D5AD" />
      </Svg>
    </View>
  );
}
