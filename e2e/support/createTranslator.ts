import { createInstance } from 'i18next';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { rootDirectory } from '../../dev/stack/paths';

export type Language = 'en' | 'ur';

/** `key` is `namespace:path`. An unknown key throws. */
export type Translate = (key: string, values?: Record<string, unknown>) => string;

function readNamespaces(language: Language): Record<string, object> {
  const directory = path.join(rootDirectory, 'src/locales', language);
  return Object.fromEntries(
    readdirSync(directory)
      .filter((fileName) => fileName.endsWith('.json'))
      .map((fileName) => [
        path.basename(fileName, '.json'),
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')) as object,
      ]),
  );
}

export async function createTranslator(language: Language): Promise<Translate> {
  const translate = await createInstance().init({
    lng: language,
    resources: { [language]: readNamespaces(language) },
    defaultNS: 'common',
    showSupportNotice: false,
    interpolation: { escapeValue: false },
    parseMissingKeyHandler: (key) => {
      throw new Error(`translation key "${key}" is missing for language "${language}"`);
    },
  });
  // The app's typed keys do not apply: tests pass keys as plain strings.
  return translate as unknown as Translate;
}
