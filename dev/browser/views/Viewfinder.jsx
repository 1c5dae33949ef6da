import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { encodeJpeg } from '../adapters/encodeJpeg.js';

const FACING_MODES = { front: 'user', back: 'environment' };
const IDEAL_WIDTH = 1280;
const CAPTURE_QUALITY = 92;

export function Viewfinder({ ref, facing, style, onReady, onError }) {
  const videoRef = useRef(null);
  // A new `onError` must not restart the camera.
  const onErrorRef = useRef(onError);
  useEffect(() => {
    onErrorRef.current = onError;
  });

  useEffect(() => {
    const video = videoRef.current;
    const openTracks = navigator.mediaDevices
      .getUserMedia({ video: { facingMode: FACING_MODES[facing], width: IDEAL_WIDTH } })
      .then(stream => {
        video.srcObject = stream;
        return stream.getTracks();
      })
      .catch(error => {
        onErrorRef.current?.(error);
        return [];
      });
    return () => {
      openTracks.then(tracks => tracks.forEach(track => track.stop()));
    };
  }, [facing]);

  useImperativeHandle(ref, () => ({
    capturePhoto() {
      const { videoWidth: width, videoHeight: height } = videoRef.current;
      return encodeJpeg(videoRef.current, { width, height, quality: CAPTURE_QUALITY });
    },
  }));

  return (
    <View style={[{ overflow: 'hidden' }, style]}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        onLoadedData={() => onReady?.()}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: 'cover',
          transform: facing === 'front' ? 'scaleX(-1)' : 'none',
        }}
      />
    </View>
  );
}
