export const EMAIL_FIELD = { name: 'email', type: 'email', autocomplete: 'email' };

export const CURRENT_PASSWORD_FIELD = {
  name: 'password',
  type: 'password',
  autocomplete: 'current-password',
};

export const NEW_PASSWORD_FIELD = {
  name: 'password',
  label: 'newPassword',
  type: 'password',
  autocomplete: 'new-password',
};

export const PASSWORD_CONFIRMATION_FIELD = {
  name: 'passwordConfirmation',
  type: 'password',
  autocomplete: 'new-password',
};

export const CONSENT_FIELD = { name: 'consent', type: 'checkbox' };
