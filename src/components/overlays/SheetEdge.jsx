import { useWindowDimensions } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors, radii } from '../../theme';

const HEIGHT = 36;
const TOP = 4;

/** The top of a sheet: large corners, and a dip that holds the handle. */
export function SheetEdge() {
  const { width } = useWindowDimensions();
  const middle = width / 2;
  const corner = `A${radii.panel} ${radii.panel} 0 0 1`;
  const outline = [
    `M0 ${HEIGHT}${corner} ${radii.panel} ${TOP}`,
    `H${middle - 38}c16 0 20 12 38 12s22-12 38-12`,
    `H${width - radii.panel}${corner} ${width} ${HEIGHT}z`,
  ].join('');

  return (
    <Svg aria-hidden width={width} height={HEIGHT}>
      <Path d={outline} fill={colors.surface} />
      <Rect x={middle - 15} y={0} width={30} height={6} rx={3} fill={colors.surface} />
    </Svg>
  );
}
