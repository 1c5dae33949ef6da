import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import catalog from '../../../locales/ar/app.json';
import { createI18n } from '../../../src/i18n/createI18n';

test('the engine has no Intl.PluralRules of its own', () => {
  expect(Intl.PluralRules.polyfill).toBe(true);
});

test.each([
  [0, 'zero', '٠'],
  [1, 'one', '١'],
  [2, 'two', '٢'],
  [3, 'few', '٣'],
  [11, 'many', '١١'],
  [100, 'other', '١٠٠'],
])('Arabic writes %i in the form "%s"', async (count, form, digits) => {
  const { i18n, setLanguage } = createI18n({
    storage: createAsyncStorage('rifqa'),
    device: { setLayoutDirection() {} },
  });
  await setLanguage('ar');
  const expected = catalog.explore.counts[`likes_${form}`].replace('{{count}}', digits);
  expect(i18n.t('explore.counts.likes', { count })).toBe(expected);
});
