import { useLayoutEffect, useRef, useState } from 'react';
import { I18nManager } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import { colors, radii, shadows, TOUCH_TARGET } from '../theme';
import { getAdjustableProps, useScrubGesture } from './adjustable';

const THUMB_SIZE = 28;

const Frame = styled.View`
  justify-content: center;
  height: ${TOUCH_TARGET}px;
`;

const Track = styled.View`
  height: 6px;
  border-radius: ${radii.pill}px;
  background-color: ${colors.hairline};
`;

const Range = styled(Track)`
  position: absolute;
  background-color: ${({ $isMuted }) => ($isMuted ? colors.track : colors.rose)};
`;

const Thumb = styled(Range)`
  width: ${THUMB_SIZE}px;
  height: ${THUMB_SIZE}px;
  border-width: 3px;
  border-color: ${colors.surface};
`;

/**
 * One or two `thumbs`, each `{value, label, valueText}`, on whole steps. A tap moves one too.
 * `onChange(value, index)` reports the thumb that moved.
 */
export function Slider({ min, max, thumbs, isMuted, onChange }) {
  const [trackLength, setTrackLength] = useState(0);
  const activeIndex = useRef(0);
  const values = thumbs.map(thumb => thumb.value);
  const offsets = values.map(value => ((value - min) / (max - min)) * trackLength);

  // A gesture can still hold the callbacks of an earlier render.
  const valuesRef = useRef(values);
  useLayoutEffect(() => {
    valuesRef.current = values;
  });

  function setThumb(index, value) {
    const { current } = valuesRef;
    const clamped = Math.min(current[index + 1] ?? max, Math.max(current[index - 1] ?? min, value));
    if (clamped !== current[index] || isMuted) onChange(clamped, index);
  }

  function getValueAt({ x }) {
    const fraction = (x - THUMB_SIZE / 2) / trackLength;
    return min + (I18nManager.isRTL ? 1 - fraction : fraction) * (max - min);
  }

  const moveActiveThumb = event => setThumb(activeIndex.current, Math.round(getValueAt(event)));

  function moveNearestThumb(event) {
    activeIndex.current =
      values.length > 1 && getValueAt(event) > (values[0] + values[1]) / 2 ? 1 : 0;
    moveActiveThumb(event);
  }

  const gesture = useScrubGesture({ onStart: moveNearestThumb, onMove: moveActiveThumb });
  const rangeStart = values.length > 1 ? offsets[0] + THUMB_SIZE / 2 : 0;

  return (
    <GestureDetector gesture={gesture}>
      <Frame
        collapsable={false}
        onLayout={event => setTrackLength(event.nativeEvent.layout.width - THUMB_SIZE)}
      >
        <Track />
        <Range
          $isMuted={isMuted}
          style={{ start: rangeStart, width: offsets.at(-1) + THUMB_SIZE / 2 - rangeStart }}
        />
        {thumbs.map((thumb, index) => (
          <Thumb
            key={thumb.label}
            {...getAdjustableProps({
              ...thumb,
              min,
              max,
              onStep: step => setThumb(index, thumb.value + step),
            })}
            $isMuted={isMuted}
            style={[shadows.raised, { start: offsets[index] }]}
          />
        ))}
      </Frame>
    </GestureDetector>
  );
}
