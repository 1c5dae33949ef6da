/** Every stored choice, by field name. The app translates a code as `choices.<field>.<code>`. */
export const CHOICES = {
  createdFor: ['self', 'son', 'daughter', 'sibling'],
  createdBy: ['self', 'parent', 'sibling'],
  gender: ['male', 'female'],
  faithLevel: ['practicing', 'moderately_practicing', 'learning', 'not_practicing'],
  prayer: ['always', 'usually', 'sometimes', 'never'],
  hijab: ['hijab', 'niqab', 'sometimes', 'none'],
  beard: ['full', 'trimmed', 'none'],
  maritalHistory: ['never_married', 'divorced', 'widowed'],
  wantsChildren: ['yes', 'open', 'no'],
  marriageTimeline: ['within_6m', 'within_1y', '1_2y', 'unsure'],
  sect: ['sunni', 'hanafi', 'maliki', 'shafii', 'hanbali', 'shia', 'ibadi', 'muslim'],
  education: ['secondary', 'vocational', 'bachelor', 'master', 'doctorate', 'islamic'],
  faithBackground: ['born_muslim', 'revert'],
  // prettier-ignore
  ethnicity: [
    'afghan', 'african_american', 'albanian', 'amazigh', 'arab', 'azerbaijani', 'bengali',
    'bosniak', 'caribbean', 'central_asian', 'east_african', 'east_asian', 'european', 'indian',
    'indonesian', 'kurdish', 'latin_american', 'malay', 'north_caucasian', 'pakistani', 'pashtun',
    'persian', 'somali', 'tatar', 'turkish', 'west_african', 'mixed', 'unlisted',
  ],
  units: ['km', 'mi'],
  closingNote: ['not_a_match', 'family_decision', 'not_ready', 'found_spouse'],
  departureReason: ['found_spouse', 'found_elsewhere', 'taking_break', 'unlisted'],
  // Ordered from the gravest, which is the order of the moderators' queue.
  reportReason: [
    'under_age',
    'no_consent',
    'indecent',
    'asks_for_money',
    'harassment',
    'already_married',
    'false_identity',
    'unlisted',
  ],
  pose: [
    'open_palm',
    'thumbs_up',
    'index_finger',
    'two_fingers',
    'three_fingers',
    'hand_on_chin',
    'hand_on_head',
    'hand_on_heart',
  ],
  rejectReason: ['wrong_pose', 'face_unclear', 'different_person', 'photos_unclear'],
};

/** ISO 639 codes of the languages that a profile can list. */
// prettier-ignore
export const SPOKEN_LANGUAGES = [
  'am', 'ar', 'az', 'bn', 'bs', 'de', 'en', 'es', 'fa', 'fr', 'gu', 'ha', 'hi', 'id', 'it', 'jv',
  'kk', 'ku', 'ml', 'ms', 'nl', 'pa', 'ps', 'pt', 'ru', 'sd', 'so', 'sq', 'sv', 'sw', 'ta', 'tg',
  'tr', 'tt', 'ug', 'ur', 'uz', 'wo', 'yo', 'zh',
];

export const EXPLORE_LISTS = ['likes', 'visits', 'interests'];

const SUNNI_MADHHABS = ['hanafi', 'maliki', 'shafii', 'hanbali'];

/** A filter for `sunni` also matches the profiles that name one of its four madhhabs. */
export const expandSects = sects =>
  sects.includes('sunni') ? [...new Set([...sects, ...SUNNI_MADHHABS])] : sects;
