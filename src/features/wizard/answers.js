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
