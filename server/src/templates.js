import { fileURLToPath } from 'node:url';
import { isRightToLeft } from '@rifqa/rules';
import { Eta } from 'eta';

export const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';

const eta = new Eta({
  views: fileURLToPath(new URL('../templates', import.meta.url)),
  cache: true,
});

/** Renders `server/templates/<name>.eta`. Eta escapes every `<%= %>` value. */
export const renderTemplate = (name, data) =>
  eta.render(name, { ...data, direction: isRightToLeft(data.language) ? 'rtl' : 'ltr' });
