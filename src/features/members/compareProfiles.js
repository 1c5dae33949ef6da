const SHARED_FIELDS = [
  'faithLevel',
  'prayer',
  'sect',
  'wantsChildren',
  'marriageTimeline',
  'ethnicity',
];
const NON_ANSWERS = ['unsure', 'mixed', 'unlisted'];

export const isSameCity = (first, second) =>
  first.name === second.name && first.country === second.country;

/** Returns the answers that two profiles share, and the differences that deserve a plain note. */
export function compareProfiles(own, other) {
  const childrenAnswers = [own.wantsChildren, other.wantsChildren];
  const livesApart = !isSameCity(own.city, other.city);
  return {
    sharedFields: SHARED_FIELDS.filter(
      name => own[name] && own[name] === other[name] && !NON_ANSWERS.includes(own[name]),
    ),
    sharedLanguages: own.languages.filter(language => other.languages.includes(language)),
    differences: [
      childrenAnswers.includes('yes') && childrenAnswers.includes('no') && 'children',
      livesApart && !own.relocate && !other.relocate && 'neitherRelocates',
      livesApart && own.relocate !== other.relocate && 'oneRelocates',
    ].filter(Boolean),
  };
}
