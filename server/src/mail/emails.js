import { enqueueJob } from '../jobs/queue.js';
import { renderTemplate } from '../templates.js';
import { getTranslator } from '../translations.js';

/**
 * Queues the email whose words are `emails.<name>` in the server catalog. The job is encrypted
 * because it holds tokens and codes.
 *
 * @param {{to: string, language: string, name: string, path: string, values?: object,
 *   counts?: Record<string, number>, code?: string, unsubscribePath?: string}} email
 *   `path` is the target of the button. Each of `counts` adds the line `emails.counts.<key>`.
 */
export const queueEmail = (services, email) =>
  enqueueJob(services, 'deliverEmail', { ciphertext: services.keyring.encrypt('email', email) });

function composeEmail({ mailFrom, publicUrl }, email) {
  const { to, language, name, path, values, counts = {}, code, unsubscribePath } = email;
  const t = getTranslator(language);
  const subject = t(`emails.${name}.subject`, values);
  const paragraphs = [
    ...t(`emails.${name}.body`, values).split('\n'),
    ...Object.entries(counts)
      .filter(([, count]) => count > 0)
      .map(([key, count]) => t(`emails.counts.${key}`, { count })),
  ];
  const action = { label: t(`emails.${name}.action`, values), url: publicUrl + path };
  const codeBlock = code && { label: t('emails.codeLabel'), code };
  const unsubscribe = unsubscribePath && {
    label: t('emails.unsubscribe'),
    url: publicUrl + unsubscribePath,
  };
  const greeting = t('emails.greeting');
  const content = { language, subject, greeting, paragraphs, action, codeBlock, unsubscribe };

  return {
    from: mailFrom,
    to,
    subject,
    html: renderTemplate('email', {
      ...content,
      brand: t('brand.name'),
      tagline: t('brand.tagline'),
    }),
    text: [
      greeting,
      ...paragraphs,
      `${action.label}\n${action.url}`,
      codeBlock && `${codeBlock.label}\n${code}`,
      unsubscribe && `${unsubscribe.label}\n${unsubscribe.url}`,
    ]
      .filter(Boolean)
      .join('\n\n'),
    headers: unsubscribe && {
      'List-Unsubscribe': `<${unsubscribe.url}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
}

export const deliverEmail = ({ mailer, keyring, settings }, { ciphertext }) =>
  mailer.sendMail(composeEmail(settings, keyring.decrypt('email', ciphertext)));
