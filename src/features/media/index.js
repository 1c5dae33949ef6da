export { CameraOverlay } from './components/CameraOverlay';
export { PermissionSheet } from './components/PermissionSheet';
export { PhotoPicker } from './components/PhotoPicker';
export { PhotoReview } from './components/PhotoReview';
export { createUploads } from './uploads';
export { useFileUri } from './useFileUri';
