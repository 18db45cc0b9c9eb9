import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createI18n } from '../../src/i18n/createI18n';
import el from '../../src/i18n/el.json';
import en from '../../src/i18n/en.json';

const SOURCE_DIRECTORY = path.join(__dirname, '../../src');

/** Returns "key placeholders" for every string of a translation tree. */
function listSignatures(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? `${prefix}${key} ${(value.match(/{{\w+}}/g) ?? []).sort()}`
      : listSignatures(value, `${prefix}${key}.`),
  );
}

it('has the same keys and placeholders in both languages', () => {
  expect(listSignatures(en)).toEqual(listSignatures(el));
});

it('defines every key that the source names literally', () => {
  const i18n = createI18n('el');
  const keys = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .flatMap((fileName) => [
      ...readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8').matchAll(
        /\bt\(\s*'([\w.]+)'/g,
      ),
    ])
    .map(([, key]) => key);

  expect(keys).toContain('common.back');
  expect(keys.filter((key) => !i18n.exists(key, { count: 2 }))).toEqual([]);
});

it('selects plural forms without Intl.PluralRules', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const { t } = createI18n('el');

  expect([0, 1, 2].map((count) => t('home.dueIn', { count }))).toEqual([
    'σήμερα',
    'αύριο',
    'σε 2 ημ.',
  ]);
  pluralRules.mockRestore();
});
