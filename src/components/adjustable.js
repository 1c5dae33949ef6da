import { useCompetingGestures, usePanGesture, useTapGesture } from 'react-native-gesture-handler';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A tap or a horizontal drag on a track. A vertical drag is left to the scroll view. */
export const useScrubGesture = ({ onStart, onMove }) =>
  useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      activeOffsetX: [-4, 4],
      failOffsetY: [-6, 6],
      onActivate: onStart,
      onUpdate: onMove,
    }),
    useTapGesture({ runOnJS: true, onActivate: onStart }),
  );

/** Makes a view a slider for screen readers. `onStep` receives 1 or -1. */
export const getAdjustableProps = ({ label, min, max, value, valueText, onStep }) => ({
  accessible: true,
  // iOS ignores `role: 'slider'`, and VoiceOver then offers no adjustment.
  accessibilityRole: 'adjustable',
  'aria-label': label,
  'aria-valuemin': min,
  'aria-valuemax': max,
  'aria-valuenow': value,
  'aria-valuetext': valueText,
  accessibilityActions: ADJUST_ACTIONS,
  onAccessibilityAction: ({ nativeEvent }) =>
    onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
});
