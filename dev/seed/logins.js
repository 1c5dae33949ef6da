export const TEST_PASSWORD = 'rifqa-preview';

const defineLogin = (name, label, description) => ({
  label,
  description,
  email: `${name}@rifqa.test`,
  password: TEST_PASSWORD,
});

export const TEST_LOGINS = {
  amina: defineLogin('amina', 'Amina', 'Blurred photos, a wali and Premium'),
  idris: defineLogin('idris', 'Idris', 'Free tier, chatting with Amina'),
  parent: defineLogin('parent', 'A parent', 'Runs the profiles of Safiya and Yusuf'),
  wali: defineLogin('wali', 'Ahmed', 'Wali of Amina and Safiya'),
};

export const MODERATOR_LOGIN = { email: 'moderator@rifqa.test', password: 'rifqa-preview-console' };
