import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../../theme';

const BESIDE_FACE = 'translate(154 104) rotate(6)';
const OPEN_HAND = { raisedFingerCount: 4, thumbAngle: -42 };

/** A hand is drawn upright around its palm's centre. Without a `thumbAngle` the thumb is folded. */
const HANDS_BY_POSE = {
  open_palm: { ...OPEN_HAND, transform: BESIDE_FACE },
  thumbs_up: {
    raisedFingerCount: 0,
    thumbAngle: -84,
    transform: 'translate(150 116) scale(-1 1) rotate(90)',
  },
  index_finger: { raisedFingerCount: 1, transform: BESIDE_FACE },
  two_fingers: { raisedFingerCount: 2, transform: BESIDE_FACE },
  three_fingers: { raisedFingerCount: 3, transform: BESIDE_FACE },
  hand_on_chin: { raisedFingerCount: 0, transform: 'translate(88 138)' },
  hand_on_head: { ...OPEN_HAND, transform: 'translate(108 38) rotate(-78)' },
  hand_on_heart: { ...OPEN_HAND, transform: 'translate(88 166) rotate(58)' },
};

const FINGER_LENGTHS = [26, 30, 27, 21];
const FOLDED_LENGTH = 7;
const OUTLINE = { fill: colors.surface, stroke: colors.deepRose, strokeWidth: 2.2 };

function Hand({ raisedFingerCount, thumbAngle, transform }) {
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
          {...OUTLINE}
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
            {...OUTLINE}
          />
        );
      })}
      <Path d="M-17-8V6c0 9 6 14 17 14S17 15 17 6V-8" {...OUTLINE} />
      {!thumbAngle && <Rect x={-19} y={-5} width={24} height={10} rx={5} {...OUTLINE} />}
      <Rect x={-15} y={18} width={30} height={20} rx={5} fill={colors.plum} />
    </G>
  );
}

export const PoseDrawing = ({ pose, size }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 200 200">
    <Rect width={200} height={200} rx={32} fill={colors.tint} />
    <Path d="M26 200c0-46 22-72 62-72s62 26 62 72z" fill={colors.softRose} />
    <Rect x={56} y={44} width={64} height={78} rx={32} {...OUTLINE} />
    <Circle cx={76} cy={80} r={3} fill={colors.deepRose} />
    <Circle cx={100} cy={80} r={3} fill={colors.deepRose} />
    <Path d="M78 98q10 9 20 0" {...OUTLINE} strokeLinecap="round" />
    <Hand {...HANDS_BY_POSE[pose]} />
  </Svg>
);
