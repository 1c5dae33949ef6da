export { CandidateCard } from './components/CandidateCard';
export { LikeButton } from './components/LikeButton';
export { CreatorLine, MemberName } from './components/MemberLines';
export { ProfileView } from './components/ProfileView';
export { removeMembers, updateMember } from './memberCache';
