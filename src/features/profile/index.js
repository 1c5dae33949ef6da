export { ProfileRows } from './components/ProfileRows';
export { VisibilityRows } from './components/VisibilityRows';
export { AboutFields, BasicsFields, FaithFields, MarriageFields } from './fields/AnswerFields';
export { getPhotoKeys, photoListSchema } from './fields/photoList';
export { PhotosField } from './fields/PhotosField';
export { readDevicePosition, refreshPositions } from './position';
