// Writes the iOS permission prompts of every language in locales/ to the app's string catalog.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const LOCALES_DIRECTORY = path.resolve(import.meta.dirname, '../locales');
const CATALOG_PATH = path.resolve(import.meta.dirname, '../ios/Rifqa/InfoPlist.xcstrings');
const PERMISSION_BY_PLIST_KEY = {
  NSCameraUsageDescription: 'camera',
  NSLocationWhenInUseUsageDescription: 'location',
  NSMicrophoneUsageDescription: 'microphone',
  NSPhotoLibraryUsageDescription: 'photoLibrary',
};

const getLocalePath = language => path.join(LOCALES_DIRECTORY, language, 'app.json');

function readPrompt(language, permission) {
  const { systemPermissions } = JSON.parse(readFileSync(getLocalePath(language), 'utf8'));
  const prompt = systemPermissions?.[permission];
  if (!prompt) {
    throw new Error(`locales/${language}/app.json lacks systemPermissions.${permission}`);
  }
  return prompt;
}

const languages = readdirSync(LOCALES_DIRECTORY)
  .filter(language => existsSync(getLocalePath(language)))
  .sort();

const strings = {};
for (const [plistKey, permission] of Object.entries(PERMISSION_BY_PLIST_KEY)) {
  const localizations = languages.map(language => [
    language,
    { stringUnit: { state: 'translated', value: readPrompt(language, permission) } },
  ]);
  strings[plistKey] = {
    extractionState: 'manual',
    localizations: Object.fromEntries(localizations),
  };
}

const catalog = { sourceLanguage: 'en', strings, version: '1.0' };
writeFileSync(CATALOG_PATH, `${JSON.stringify(catalog, null, 2)}\n`);
console.log(`Wrote permission prompts for: ${languages.join(', ')}`);
