import { boolean, object, string } from 'yup';
import { calculateAge } from '../age.js';
import { SPOKEN_LANGUAGES } from '../choices.js';
import { getPresetGender } from '../creator.js';
import { LIMITS } from '../limits.js';
import { toAsciiDigits } from '../text.js';
import { isCalendarDate } from '../time.js';
import { field } from './fields.js';

const birthDate = string()
  .required('birth_date_required')
  .test('age', (value, { createError, options }) => {
    if (!value) return true;
    if (!isCalendarDate(value)) return createError({ message: 'invalid' });
    const age = calculateAge(value, options.context?.now ?? new Date());
    if (age < LIMITS.ageMin) return createError({ message: 'under_age' });
    return age <= LIMITS.ageMax || createError({ message: 'out_of_range' });
  });

const city = field
  .position()
  .shape({
    id: field.integer(1, 2 ** 31 - 1).required(),
    name: field.line(100).required(),
    region: field.line(100).default(''),
    country: string()
      .required()
      .matches(/^[A-Z]{2}$/),
  })
  .default(undefined)
  .required();

const heightCm = field
  .integer(LIMITS.heightMinCm, LIMITS.heightMaxCm)
  .transform((value, typedValue) => {
    if (typeof typedValue !== 'string') return value;
    return typedValue.trim() === '' ? null : Number(toAsciiDigits(typedValue));
  });

const makeOptional = schema => schema.nullable().default(null);

/** The choice is required of `gender` and discarded for the other one. */
const requireForGender = (gender, name) =>
  field.choice(name).when('gender', {
    is: gender,
    then: schema => schema.required(),
    otherwise: schema => makeOptional(schema).transform(() => null),
  });

const restrictToWomen = schema =>
  schema.test('gender', 'women_only', (value, { parent }) => !value || parent.gender === 'female');

export const creatorSchema = object({
  createdFor: field.choice('createdFor').required(),
  subjectAgrees: boolean().when('createdFor', {
    is: createdFor => Boolean(createdFor) && createdFor !== 'self',
    then: () => field.consent('subject_consent_required'),
  }),
});

export const genderSchema = object({
  gender: field
    .choice('gender')
    .required()
    .test(
      'preset',
      'gender_mismatch',
      (value, { parent }) => value === (getPresetGender(parent.createdFor) ?? value),
    ),
});

export const photosSchema = object({
  photoKeys: field
    .set(field.id())
    .required('photo_required')
    .min(1, 'photo_required')
    .max(LIMITS.photosPerProfile),
});

export const basicsSchema = object({
  firstName: field.line(LIMITS.nameLength).required(),
  birthDate,
  city,
  ethnicity: field.choice('ethnicity').required(),
  languages: field
    .set(string().oneOf(SPOKEN_LANGUAGES))
    .required()
    .min(1)
    .max(LIMITS.spokenLanguages),
});

export const faithSchema = object({
  faithLevel: field.choice('faithLevel').required(),
  prayer: field.choice('prayer').required(),
  hijab: requireForGender('female', 'hijab'),
  beard: requireForGender('male', 'beard'),
});

export const marriageSchema = object({
  maritalHistory: field.choice('maritalHistory').required(),
  hasChildren: boolean().required(),
  wantsChildren: field.choice('wantsChildren').required(),
  marriageTimeline: field.choice('marriageTimeline').required(),
  relocate: boolean().required(),
});

export const aboutSchema = object({
  bio: field.text(LIMITS.bioLength).default(''),
  profession: field.line(LIMITS.professionLength).default(''),
  heightCm: makeOptional(heightCm),
  education: makeOptional(field.choice('education')),
  sect: makeOptional(field.choice('sect')),
  faithBackground: makeOptional(field.choice('faithBackground')),
});

export const invitationSchema = object({
  email: field.email(),
  language: field.language().required(),
});

export const waliInvitationSchema = invitationSchema.shape({
  name: field.line(LIMITS.nameLength).required(),
});

/** A null `position` selects the city's. */
export const positionSchema = object({ position: makeOptional(field.position()) });

export const profileDetailsSchema = genderSchema
  .concat(basicsSchema)
  .concat(faithSchema)
  .concat(marriageSchema)
  .concat(aboutSchema);

export const newProfileSchema = creatorSchema
  .concat(photosSchema)
  .concat(profileDetailsSchema)
  .concat(positionSchema)
  .shape({
    photosBlurred: restrictToWomen(boolean()),
    wali: restrictToWomen(makeOptional(waliInvitationSchema)),
  });

export const visibilitySchema = object({ photosBlurred: boolean(), isPaused: boolean() });

export const departureSchema = object({ reason: field.choice('departureReason').required() });

export const selfieSchema = object({ selfieKey: field.id().required() });
