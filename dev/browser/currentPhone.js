import { PHONE_NAMES, openPhoneStores } from './phoneStores.js';

const parameters = new URLSearchParams(window.location.search);

export const hasInsets = parameters.get('insets') === '1';
export const phoneStores = openPhoneStores(parameters.get('phone') ?? PHONE_NAMES[0]);
