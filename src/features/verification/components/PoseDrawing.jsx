import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../../theme';

const BESIDE_FACE = { transform: 'translate(156 98) rotate(4)', arm: 'M122 156 150 178 154 128' };
const OPEN_HAND = { raisedFingerCount: 4, thumbAngle: -42 };

/** A hand is drawn upright around its palm's centre. Without a `thumbAngle` the thumb is folded. */
const HANDS_BY_POSE = {
  open_palm: { ...BESIDE_FACE, ...OPEN_HAND },
  thumbs_up: {
    ...BESIDE_FACE,
    thumbAngle: -84,
    transform: 'translate(156 102) scale(-1 1) rotate(90)',
  },
  index_finger: { ...BESIDE_FACE, raisedFingerCount: 1 },
  two_fingers: { ...BESIDE_FACE, raisedFingerCount: 2 },
  three_fingers: { ...BESIDE_FACE, raisedFingerCount: 3 },
  hand_on_chin: { transform: 'translate(86 137) rotate(-14)', arm: 'M92 164 102 187' },
  hand_on_head: {
    ...OPEN_HAND,
    transform: 'translate(104 40) rotate(-76)',
    arm: 'M122 152 168 104 132 48',
  },
  hand_on_heart: { ...OPEN_HAND, transform: 'translate(84 166) rotate(62)', arm: 'M58 180 42 187' },
};

const FINGER_LENGTHS = [26, 30, 27, 21];
const FOLDED_LENGTH = 7;
const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
const SKIN = { fill: colors.lanternGlass, stroke: colors.deepPlum, strokeWidth: 2 };

function Hand({ raisedFingerCount = 0, thumbAngle, transform }) {
  return (
    <G transform={transform}>
      {thumbAngle && (
        <Rect
          x={-5}
          y={-30}
          width={10}
          height={34}
          rx={5}
          transform={`translate(-8 8) rotate(${thumbAngle})`}
          {...SKIN}
        />
      )}
      {FINGER_LENGTHS.map((fullLength, index) => {
        const length = index < raisedFingerCount ? fullLength : FOLDED_LENGTH;
        return (
          <Rect
            key={index}
            x={-17 + index * 8.5}
            y={-12 - length}
            width={8.5}
            height={length + 12}
            rx={4.25}
            {...SKIN}
          />
        );
      })}
      <Path d="M-17-8V6c0 9 6 14 17 14S17 15 17 6V-8" {...SKIN} />
      {!thumbAngle && <Rect x={-19} y={-5} width={24} height={10} rx={5} {...SKIN} />}
    </G>
  );
}

export const PoseDrawing = ({ pose, size }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
    <Rect width={200} height={200} rx={32} fill={colors.tint} />
    <Path d="M32 200V78c0-34 32-44 52-66 20 22 52 32 52 66v122z" fill={colors.surface} />
    <Path d="M26 200c0-42 20-66 58-66s58 24 58 66z" fill={colors.rose} />
    <Rect x={73} y={108} width={22} height={36} rx={11} {...SKIN} />
    <Rect x={54} y={48} width={60} height={74} rx={30} {...SKIN} />
    <Path d="M53 82c0-48 62-48 62 0-10-20-52-20-62 0z" fill={colors.deepPlum} />
    <Circle cx={72} cy={87} r={2.8} fill={colors.deepPlum} />
    <Circle cx={96} cy={87} r={2.8} fill={colors.deepPlum} />
    <Path d="M75 102q9 8 18 0" {...SKIN} {...LINE} />
    <Path d={HANDS_BY_POSE[pose].arm} stroke={colors.plum} strokeWidth={25} {...LINE} />
    <Hand {...HANDS_BY_POSE[pose]} />
  </Svg>
);
