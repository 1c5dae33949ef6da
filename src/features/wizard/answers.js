import { getPresetGender } from '@rifqa/rules';

export const createEmptyAnswers = language => ({
  createdFor: null,
  subjectAgrees: false,
  gender: null,
  photos: [],
  photosBlurred: false,
  firstName: '',
  birthDate: null,
  city: null,
  languages: [],
  wali: { name: '', email: '', language },
  position: null,
});

/** Returns `draft`, or an empty one if there is none or it is already one of `profiles`. */
export function resumeDraft(draft, { profiles, language }) {
  // A draft outlives its publication when the response to that request is lost.
  const publishedKeys = profiles.flatMap(profile => profile.photos.map(photo => photo.key));
  const isResumable = draft.answers?.photos.every(photo => !publishedKeys.includes(photo.key));
  return isResumable ? draft : { stepName: 'creator', answers: createEmptyAnswers(language) };
}

/** Clears every answer that depends on the gender, if that changes. */
export function changeGender(answers, gender) {
  if (gender === answers.gender) return answers;
  const { wali } = createEmptyAnswers(answers.wali.language);
  return { ...answers, gender, photosBlurred: gender === 'female', hijab: null, beard: null, wali };
}

/** Clears every answer that depends on whom the profile is for, if that changes. */
export function changeCreatedFor(answers, createdFor) {
  if (createdFor === answers.createdFor) return answers;
  return {
    ...changeGender(answers, getPresetGender(createdFor)),
    createdFor,
    subjectAgrees: false,
    position: null,
  };
}

/** Returns the names of the numbered steps that these answers lead through. */
export const listStepNames = ({ createdFor, gender }) =>
  [
    'creator',
    !getPresetGender(createdFor) && 'gender',
    'photos',
    'basics',
    'faith',
    'marriage',
    'about',
    gender !== 'male' && 'wali',
    'location',
  ].filter(Boolean);

export const hasWali = ({ name, email }) => `${name}${email}`.trim() !== '';
