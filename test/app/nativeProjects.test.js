// The native projects repeat two lists from the app, and no build step compares them.
import { readdirSync, readFileSync } from 'node:fs';

const infoPlist = readFileSync('ios/Rifqa/Info.plist', 'utf8');
const localesConfig = readFileSync('android/app/src/main/res/xml/locales_config.xml', 'utf8');

const findCaptures = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]).sort();

function readPlistArray(key) {
  const [array] = infoPlist.split(`<key>${key}</key>`)[1].split('</array>');
  return findCaptures(array, /<string>(.+)<\/string>/g);
}

test('iOS registers every bundled font', () => {
  const fontPaths = readdirSync('src/assets/fonts')
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(fileName => `fonts/${fileName}`);
  expect(readPlistArray('UIAppFonts')).toEqual(['Ionicons.ttf', ...fontPaths].sort());
});

test('both projects declare the same 24 languages', () => {
  const androidLanguages = findCaptures(localesConfig, /android:name="(.+)"/g);
  expect(androidLanguages).toHaveLength(24);
  expect(readPlistArray('CFBundleLocalizations')).toEqual(androidLanguages);
});
