import en from '@/locales/en.json';
import es from '@/locales/es.json';
import { flattenObject, mapValues, uniq } from 'es-toolkit';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = path.join(__dirname, '../../../mobile/src');
const PLURAL_OR_CONTEXT_SUFFIX = /_(one|other|create|update|delete)$/;

function listPlaceholdersByKey(locale) {
  return mapValues(flattenObject(locale), (text) => uniq(text.match(/{{.+?}}/g) ?? []).toSorted());
}

test('Spanish has the same keys and placeholders as English', () => {
  expect(listPlaceholdersByKey(es)).toEqual(listPlaceholdersByKey(en));
});

test('every key is used, literally or through a template for its group', () => {
  const source = readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => readFileSync(path.join(SOURCE_DIRECTORY, file), 'utf8'))
    .join('\n');
  const unusedKeys = Object.keys(flattenObject(en))
    .filter((key) => !source.includes(`'${key.replace(PLURAL_OR_CONTEXT_SUFFIX, '')}'`))
    .filter((key) => !source.includes(`\`${key.split('.')[0]}.\${`));
  expect(unusedKeys).toEqual([]);
});
