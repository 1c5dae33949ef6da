import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import { colors } from '../../../theme';

const ARCH_PATHS = [
  'M5 310V128C5 62 62 48 100 4c38 44 95 58 95 124v182',
  'M95 310V128c0-66 57-80 95-124 38 44 95 58 95 124v182',
];

const renderFade = (id, opacity) => (
  <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
    <Stop offset="0" stopColor={colors.onColor} stopOpacity={opacity} />
    <Stop offset="1" stopColor={colors.onColor} stopOpacity={0} />
  </LinearGradient>
);

/** A lantern that hangs where two arches cross. It fills its parent. */
export const Lantern = () => (
  <Svg aria-hidden style={StyleSheet.absoluteFill} width="100%" height="100%" viewBox="0 0 290 312">
    <Defs>
      {renderFade('archFill', 0.34)}
      {renderFade('archStroke', 1)}
      <RadialGradient id="glow">
        <Stop offset="0" stopColor={colors.lantern} stopOpacity={0.9} />
        <Stop offset="1" stopColor={colors.lantern} stopOpacity={0} />
      </RadialGradient>
    </Defs>
    {ARCH_PATHS.map(path => (
      <Path key={path} d={path} fill="url(#archFill)" stroke="url(#archStroke)" strokeWidth={2} />
    ))}
    <Circle cx={145} cy={178} r={76} fill="url(#glow)" />
    <Path d="M145 44v86" stroke={colors.lantern} strokeWidth={1.6} />
    <Path d="M126 151c2-11 11-17 19-23 8 6 17 12 19 23zM131 207h28l-14 15z" fill={colors.lantern} />
    <Path d="M123 154h44l-7 50h-30z" fill={colors.lanternGlass} />
    <Path d="M137 199v-24c0-5 5-8 8-12 3 4 8 7 8 12v24z" fill={colors.flame} />
  </Svg>
);
