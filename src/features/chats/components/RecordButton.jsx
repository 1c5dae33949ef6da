import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import styled from 'styled-components/native';
import { Center, getActivatableProps, getDirectionSign, Icon } from '../../../components';
import { useLocale } from '../../../hooks';
import { colors, radii, shadows, SPRING } from '../../../theme';
import { GradientIcon } from './GradientIcon';

const CANCEL_DISTANCE = 110;
const LOCK_DISTANCE = 70;

const LockHint = styled(Center)`
  position: absolute;
  bottom: ${LOCK_DISTANCE}px;
  gap: 2px;
  padding: 10px;
  border-radius: ${radii.pill}px;
  background-color: ${colors.surface};
`;

/** Hold to record, slide along to cancel, slide up to lock. A tap records hands-free. */
export function RecordButton({ recorder, isHeld, onStart }) {
  const { t } = useLocale();
  const { discardRecording, interruptHold, lockRecording, releaseHold } = recorder;
  const sign = getDirectionSign();
  const offset = useSharedValue({ x: 0, y: 0 });

  const holdGesture = usePanGesture({
    minDistance: 0,
    onBegin: () => scheduleOnRN(onStart, 'held'),
    onUpdate: ({ translationX, translationY }) => {
      offset.set({ x: sign * Math.min(0, sign * translationX), y: Math.min(0, translationY) });
      if (sign * translationX < -CANCEL_DISTANCE) scheduleOnRN(discardRecording);
      else if (translationY < -LOCK_DISTANCE) scheduleOnRN(lockRecording);
    },
    // A gesture that the system cancels, as for an incoming call, must not send the note.
    onDeactivate: ({ canceled }) => {
      if (canceled) scheduleOnRN(interruptHold);
    },
    onFinalize: () => {
      offset.set({ x: 0, y: 0 });
      scheduleOnRN(releaseHold);
    },
  });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: isHeld ? offset.get().x : 0 },
      { translateY: isHeld ? offset.get().y : 0 },
      { scale: withSpring(isHeld ? 1.35 : 1, SPRING) },
    ],
  }));

  return (
    <Center>
      {isHeld && (
        <LockHint style={shadows.raised}>
          <Icon name="lock-closed-outline" size={18} />
          <Icon name="chevron-up" size={16} color="inactive" />
        </LockHint>
      )}
      <GestureDetector gesture={holdGesture}>
        <Animated.View
          {...getActivatableProps({
            label: t('voice.record'),
            onActivate: () => onStart('locked'),
          })}
          style={dragStyle}
        >
          <GradientIcon icon="mic" />
        </Animated.View>
      </GestureDetector>
    </Center>
  );
}
