export { DeleteProfileSheet } from './components/DeleteProfileSheet';
export { ProfileRows, VisibilityRows } from './components/ProfileRows';
export { AboutFields, BasicsFields, FaithFields, MarriageFields } from './fields/AnswerFields';
export { getPhotoKeys, photoListSchema } from './fields/photoList';
export { PhotosField } from './fields/PhotosField';
export { readDevicePosition, refreshPositions } from './position';
