export { ProfileChips } from './components/ProfileChips';
export { ProfileSwitchButton } from './components/ProfileSwitchButton';
export { describeRelation } from './describeRelation';
