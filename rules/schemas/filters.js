import { boolean, object, ref, string } from 'yup';
import { SPOKEN_LANGUAGES } from '../choices.js';
import { LIMITS } from '../limits.js';
import { field } from './fields.js';

const age = field.integer(LIMITS.ageMin, LIMITS.filterAgeMax);
const createChoiceSet = name => field.set(field.choice(name)).default([]);

/** An empty set means any, a null `maxKm` means anywhere, and the top age has no upper bound. */
export const filtersSchema = object({
  ageMin: age.default(LIMITS.ageMin),
  ageMax: age.min(ref('ageMin')).default(LIMITS.filterAgeMax),
  maxKm: field.integer(LIMITS.distanceMinKm, LIMITS.distanceMaxKm).nullable().default(null),
  faithLevels: createChoiceSet('faithLevel'),
  maritalHistory: createChoiceSet('maritalHistory'),
  wantsChildren: createChoiceSet('wantsChildren'),
  ethnicities: createChoiceSet('ethnicity'),
  verifiedOnly: boolean().default(false),
  prayers: createChoiceSet('prayer'),
  sects: createChoiceSet('sect'),
  marriageTimelines: createChoiceSet('marriageTimeline'),
  languages: field.set(string().oneOf(SPOKEN_LANGUAGES)).default([]),
  relocateOnly: boolean().default(false),
  createdBy: createChoiceSet('createdBy'),
});

export const DEFAULT_FILTERS = filtersSchema.getDefault();
