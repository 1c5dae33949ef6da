import { isSameCity } from '../members';

/** An opener is offered only when what it says is true of the two profiles. */
export const listOpeners = (profile, member) =>
  [
    'general',
    member.profession && 'profession',
    profile.faithLevel === 'practicing' && member.faithLevel === 'practicing' && 'faith',
    isSameCity(profile.city, member.city) && 'city',
  ].filter(Boolean);
