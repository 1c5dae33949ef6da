export { ReportSheet } from './components/ReportSheet';
export { SafetyMenu } from './components/SafetyMenu';
