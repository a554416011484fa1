import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createI18n } from '../../src/locales/createI18n';
import en from '../../src/locales/en.json';

const SOURCE_TEXT = readdirSync('src', { recursive: true })
  .filter((fileName) => fileName.endsWith('.js'))
  .map((fileName) => readFileSync(path.join('src', fileName), 'utf8'))
  .join('\n');

const findMatches = (pattern) => [...SOURCE_TEXT.matchAll(pattern)].map((match) => match[1]);

/** Returns the dotted keys of `node`, without plural and context suffixes. */
function listKeys(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? prefix + name.split('_')[0] : listKeys(value, `${prefix}${name}.`)
  );
}

const DEFINED_KEYS = listKeys(en);
const LITERAL_KEYS = findMatches(/\bt\('([\w.]+)'/g);
const TEMPLATE_PREFIXES = findMatches(/`([a-z]+\.[\w.]*)\$\{/g);

test('every key that the source names is defined', () => {
  expect(LITERAL_KEYS.filter((key) => !DEFINED_KEYS.includes(key))).toEqual([]);
});

test('every defined key is used', () => {
  const isUsed = (key) =>
    LITERAL_KEYS.includes(key) || TEMPLATE_PREFIXES.some((prefix) => key.startsWith(prefix));

  expect(DEFINED_KEYS.filter((key) => !isUsed(key))).toEqual([]);
});

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  const { t } = createI18n();
  const labels = [1, 5].map((count) => t('common.colorCount', { count }));
  pluralRules.mockRestore();

  expect(labels).toEqual(['1 colour', '5 colours']);
});

test.each(['<b>Tom & Jo</b>', '{{name}}', '$t(common.ok)', '$& $1'])(
  'the name %j stays text',
  (name) => {
    expect(createI18n().t('library.cardMenu', { name })).toBe(`Options for ${name}`);
  }
);
