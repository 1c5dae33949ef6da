import sql from 'sql-template-tag';
import { requireVisibleMember } from '../../access/profiles.js';
import { selectWaitEnd } from '../interests/states.js';
import { countWalis } from '../wali/links.js';
import { presentProfile } from './publicProfiles.js';

/** Selects `is_liked` and `interest_status` (sent, received, accepted or null) for `member`. */
export const buildRelationColumns = (viewer, now) => sql`
  exists (select from likes
    where from_profile_id = ${viewer.id} and to_profile_id = member.id) as is_liked,
  (select case
      when state = 'accepted' then 'accepted'
      when from_profile_id = member.id then 'received'
      else 'sent' end
    from interests
    where (from_profile_id, to_profile_id) in ((member.id, ${viewer.id}), (${viewer.id}, member.id))
      and state in ('pending', 'accepted') and (state = 'accepted' or expires_at > ${now})
    limit 1) as interest_status`;

export const pickRelation = ({ isLiked, interestStatus }) => ({ isLiked, interestStatus });

/** Adds whether a wali supervises the member's chats, but not who he is. */
export const getProfileDetail = async (services, member, viewer) => ({
  ...presentProfile(services, member, viewer),
  isSupervised: (await countWalis(services, member.id)) > 0,
});

/** Returns Profile Detail. `chatId` names the chat from which it was opened, if any. */
export async function getMemberProfile(services, viewer, { memberId, chatId }) {
  const now = services.clock.now();
  const member = await requireVisibleMember(services, viewer, memberId);
  const { isRevealed, ...relation } = await services.db.queryRow(sql`
    select ${buildRelationColumns(viewer, now)}, chats.id as chat_id, chats.is_revealed,
      (${selectWaitEnd(viewer, memberId, now)}) as wait_ends_at,
      (select json_build_object('id', id, 'message', message) from interests
        where from_profile_id = member.id and to_profile_id = ${viewer.id}
          and state = 'pending' and expires_at > ${now}) as received_interest
    from profiles member
    left join chats on (woman_profile_id, man_profile_id)
      in ((member.id, ${viewer.id}), (${viewer.id}, member.id))
    where member.id = ${memberId}`);

  const revealChatId = isRevealed && chatId === relation.chatId ? chatId : null;
  const detail = await getProfileDetail(services, member, { ...viewer, revealChatId });
  return { ...detail, ...relation };
}
