export { InterestAction } from './components/InterestAction';
export { refreshInterests } from './interestCache';
