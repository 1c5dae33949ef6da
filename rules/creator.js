const CREATED_BY = { self: 'self', son: 'parent', daughter: 'parent', sibling: 'sibling' };
const PRESET_GENDERS = { son: 'male', daughter: 'female' };

export const getCreatedBy = createdFor => CREATED_BY[createdFor];

/** Returns the gender that `createdFor` implies, or null when it must be asked. */
export const getPresetGender = createdFor => PRESET_GENDERS[createdFor] ?? null;

/** True when the account that owns `profile` belongs to the person whom it describes. */
export const isSelfRun = profile => profile.createdFor === 'self' || Boolean(profile.isHandedOver);

/** Returns the i18next context for text about `profile`: none for "you", else its gender. */
export const getSubjectContext = profile => (isSelfRun(profile) ? undefined : profile.gender);
