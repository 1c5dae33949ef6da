export { LanguageSheet, useLanguageOptions } from './components/LanguageSheet';
export { CancelInvitationButton, ResendInvitationButton } from './components/InvitationButtons';
export { InvitationFields } from './components/InvitationFields';
export { LegalLinks } from './components/LegalLinks';
export { createLanguagePreference } from './store/languagePreference';
export { createSession } from './store/session';
export { getProfilePath, useAccount, useActiveProfile } from './useAccount';
export { useOpenPage } from './useOpenPage';
export { usePreferenceAction } from './usePreferenceAction';
