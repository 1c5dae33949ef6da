import { Image, StyleSheet } from 'react-native';
import { FullScreenOverlay } from '../../../components';

/** Shows a local photo before it is sent. `children` are the actions. */
export const PhotoReview = ({ title, uri, onClose, children }) => (
  <FullScreenOverlay title={title} footer={children} onClose={onClose}>
    <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
  </FullScreenOverlay>
);
