export { BrowseButton } from './components/BrowseButton';
export { CandidateCard } from './components/CandidateCard';
export { CreatorLine, MemberName } from './components/MemberLines';
export { ProfileView } from './components/ProfileView';
export { isSameCity } from './compareProfiles';
export {
  findCachedCard,
  removeCards,
  reloadMember,
  removeMembers,
  updateMember,
} from './memberCache';
