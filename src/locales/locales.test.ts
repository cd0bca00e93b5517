import { readdirSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/constants/languages';

import { i18n, resources } from '.';

const PLURAL_SUFFIX = /_(zero|one|other)$/;

function flattenStrings(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

/** Lists each key, and each of its interpolations, with plural forms merged. */
function listKeysAndInterpolations(tree: object) {
  const entries = flattenStrings(tree).flatMap(([key, text]) => {
    const baseKey = key.replace(PLURAL_SUFFIX, '_plural');
    const names = [...text.matchAll(/\{\{\s*(\w+)/g)].map((match) => match[1]);
    // A singular form may spell out its count.
    const requiredNames = names.filter((name) => !(name === 'count' && key.endsWith('_one')));
    return [baseKey, ...requiredNames.map((name) => `${baseKey} {{${name}}}`)];
  });
  return [...new Set(entries)].sort();
}

test('English and Urdu have the same keys and interpolations', () => {
  expect(listKeysAndInterpolations(resources.ur)).toEqual(listKeysAndInterpolations(resources.en));
});

describe.each(LANGUAGES)('%s', (language) => {
  const strings = new Map(flattenStrings(resources[language]));

  test('every plural has each form that the language needs', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...strings.keys()]
      .filter((key) => PLURAL_SUFFIX.test(key))
      .flatMap((key) => pluralCategories.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));

    expect(expectedKeys.filter((key) => !strings.has(key))).toEqual([]);
  });

  test('no string is blank', () => {
    expect([...strings].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('every namespace file is registered', () => {
    const fileNames = readdirSync(path.join(__dirname, language)).filter((name) =>
      name.endsWith('.json'),
    );

    expect(
      Object.keys(resources[language])
        .map((name) => `${name}.json`)
        .sort(),
    ).toEqual(fileNames.sort());
  });
});

test('no English action says "Try again" in place of "Retry"', () => {
  expect(flattenStrings(resources.en).filter(([, text]) => text === 'Try again')).toEqual([]);
});

test('interpolated values are not HTML-escaped', () => {
  expect(i18n.t('field.removeTag', { tag: 'R&D' })).toBe('Remove R&D');
});
