import { calculateAge, calculateDistanceKm, getCreatedBy, toDisplayDistance } from '@rifqa/rules';
import sql from 'sql-template-tag';
import { canSeeClearPhotos } from '../../access/media.js';
import { createUrlSigner } from '../media/signedUrls.js';

// This file is the allow-list of what one person learns about another.

/** The columns of `member` that `presentCard` reads. */
export const CARD_COLUMNS = sql`
  member.id, member.first_name, member.birth_date, member.gender, member.city, member.lat,
  member.lng, member.verification, member.created_for, member.is_handed_over, member.faith_level,
  member.marriage_timeline, member.profession, member.photo_keys, member.photos_blurred`;

const DETAIL_FIELDS = [
  'ethnicity',
  'languages',
  'prayer',
  'hijab',
  'beard',
  'maritalHistory',
  'hasChildren',
  'wantsChildren',
  'relocate',
  'bio',
  'heightCm',
  'education',
  'sect',
  'faithBackground',
];

export const pickDetails = member =>
  Object.fromEntries(DETAIL_FIELDS.map(name => [name, member[name]]));

/** `viewer.revealChatId` names the chat in which `member` has revealed her photos to the viewer. */
export function presentPhoto(services, { key, member, viewer }) {
  const isClear = canSeeClearPhotos(member, Boolean(viewer.revealChatId));
  const chatId = member.photosBlurred ? viewer.revealChatId : null;
  const signUrl = createUrlSigner(services, { key, accountId: viewer.ownerAccountId, chatId });
  const getUrl = rendition => signUrl(isClear ? rendition : 'blurred');
  return {
    thumbnailUrl: getUrl('thumbnail'),
    cardUrl: getUrl('card'),
    fullUrl: getUrl('full'),
    isBlurred: !isClear,
    isPrivate: Boolean(chatId),
  };
}

/** A viewer without a position, such as a wali, gets no distance. */
export function presentCard(services, member, viewer) {
  return {
    id: member.id,
    firstName: member.firstName,
    age: calculateAge(member.birthDate, services.clock.now()),
    gender: member.gender,
    city: { name: member.city.name, country: member.city.country },
    distance:
      viewer.lat === undefined
        ? null
        : {
            value: toDisplayDistance(calculateDistanceKm(viewer, member), viewer.units),
            units: viewer.units,
          },
    isVerified: member.verification === 'verified',
    createdBy: getCreatedBy(member.createdFor),
    isHandedOver: member.isHandedOver,
    faithLevel: member.faithLevel,
    marriageTimeline: member.marriageTimeline,
    profession: member.profession,
    // A moderator can remove a profile's last photo.
    photo: member.photoKeys[0]
      ? presentPhoto(services, { key: member.photoKeys[0], member, viewer })
      : null,
  };
}

export const presentProfile = (services, member, viewer) => ({
  ...presentCard(services, member, viewer),
  ...pickDetails(member),
  photos: member.photoKeys.map(key => presentPhoto(services, { key, member, viewer })),
});
