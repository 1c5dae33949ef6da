const SHARED_FIELDS = [
  'faithLevel',
  'prayer',
  'sect',
  'wantsChildren',
  'marriageTimeline',
  'ethnicity',
];
const NON_ANSWERS = ['unsure', 'mixed', 'unlisted'];

/** Returns the answers that two profiles share, and the differences that deserve a plain note. */
export function compareProfiles(own, other) {
  const wishes = [own.wantsChildren, other.wantsChildren];
  const isSameCity = own.city.name === other.city.name && own.city.country === other.city.country;
  return {
    sharedFields: SHARED_FIELDS.filter(
      name => own[name] && own[name] === other[name] && !NON_ANSWERS.includes(own[name]),
    ),
    sharedLanguages: own.languages.filter(language => other.languages.includes(language)),
    differences: [
      wishes.includes('yes') && wishes.includes('no') && 'children',
      !isSameCity && !own.relocate && !other.relocate && 'neitherRelocates',
      !isSameCity && own.relocate !== other.relocate && 'oneRelocates',
    ].filter(Boolean),
  };
}
