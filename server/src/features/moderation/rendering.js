import { readFileSync } from 'node:fs';
import {
  calculateAge,
  CHOICES,
  DAY_MS,
  getCreatedBy,
  getTextDirection,
  HOUR_MS,
  LIMITS,
  MINUTE_MS,
} from '@rifqa/rules';
import { createInstance } from 'i18next';
import { renderTemplate } from '../../templates.js';
import { createMediaUrl } from './consoleMedia.js';
import { countOpenReports } from './reportQueue.js';
import { countPendingAttempts } from './verificationQueue.js';

const LANGUAGE = 'en';
const CATALOG_URL = new URL(`../../../../locales/${LANGUAGE}/console.json`, import.meta.url);

const i18n = createInstance();
const t = await i18n.init({
  lng: LANGUAGE,
  resources: { [LANGUAGE]: { translation: JSON.parse(readFileSync(CATALOG_URL, 'utf8')) } },
  // The templates escape each translated string as a whole.
  interpolation: { escapeValue: false, defaultVariables: LIMITS },
});

const relativeTimeFormat = new Intl.RelativeTimeFormat(LANGUAGE);
const timeFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'UTC',
});

function formatElapsedTime(elapsedMs) {
  const units = Object.entries({ day: DAY_MS, hour: HOUR_MS, minute: MINUTE_MS });
  const [unit, unitMs] = units.find(([, lengthMs]) => elapsedMs >= lengthMs) ?? [];
  return unit ? relativeTimeFormat.format(-Math.floor(elapsedMs / unitMs), unit) : t('justNow');
}

/** A notice is an outcome's code, which the catalog lists under `outcomes` or `conflicts`. */
function findNotice(code) {
  const group = ['outcomes', 'conflicts'].find(name => i18n.exists(`${name}.${code}`));
  return group && { text: t(`${group}.${code}`), isConflict: group === 'conflicts' };
}

/** Returns the query string of the current page with `changes`, and without its notice. */
function buildQueryString({ notice, ...query }, changes) {
  return `?${new URLSearchParams({ ...query, ...changes })}`;
}

const countQueues = async services => ({
  verifications: await countPendingAttempts(services),
  reports: await countOpenReports(services),
});

/** Renders `templates/console/<name>.eta` with `data` and the helpers that every page uses. */
export async function renderConsolePage(services, request, { name, data }) {
  const { moderator, query } = request;
  const now = services.clock.now();
  return renderTemplate(`console/${name}`, {
    ...data,
    t,
    language: LANGUAGE,
    choices: CHOICES,
    moderator,
    notice: findNotice(query.notice),
    queueCounts: moderator && name !== 'problem' ? await countQueues(services) : {},
    getCreatedBy,
    getTextDirection,
    getAge: birthDate => calculateAge(birthDate, now),
    getMediaUrl: (key, rendition = 'full') =>
      createMediaUrl(services, moderator, { key, rendition }),
    buildQueryString: changes => buildQueryString(query, changes),
    formatTime: date => `${timeFormat.format(new Date(date))} UTC`,
    formatTimeSince: date => formatElapsedTime(now - date),
  });
}

/** Redirects after a form, so that reloading the page does not repeat it. */
export const redirectWithNotice = (reply, path, code) =>
  reply.redirect(`${path}?notice=${code}`, 303);
