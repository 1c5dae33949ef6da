export { WaliExplanation, WaliFields } from './components/WaliFields';
