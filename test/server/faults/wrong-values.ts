import { LIMITS } from '@deskfolk/contract';
import { partition } from 'es-toolkit';
import { set } from 'es-toolkit/compat';
import fc from 'fast-check';
import { z } from 'zod';

const SEED = 20_310_324;
const REFUSED_VALUES_PER_FIELD = 2;
const NESTING_DEPTH = 20_000;
// Node refuses a request whose URL and headers exceed 16 kB before the server sees it.
const MAX_TEXT_LENGTH = 5000;

// `JSON.stringify` overflows the stack on the deep value, so `serializeJson` inserts it as text.
const DEEP_PLACEHOLDER = '\0deep';
const DEEP_JSON = `${'[{"a":'.repeat(NESTING_DEPTH)}0${'}]'.repeat(NESTING_DEPTH)}`;

export const serializeJson = (value) =>
  JSON.stringify(value)?.replace(JSON.stringify(DEEP_PLACEHOLDER), DEEP_JSON);

/** No JSON field may accept one of these. */
export const UNSTORABLE_VALUES = {
  NUL: 'a\0b',
  'a lone surrogate': 'a\ud800b',
  'a huge string': 'a'.repeat(LIMITS.documentLength + 1),
  'a huge array': Array.from({ length: 1000 }, (_value, index) => `usr_${index}`),
  'deep nesting': DEEP_PLACEHOLDER,
};

const TEXT_VALUES = {
  'an empty string': '',
  'a prototype key': '__proto__',
  'search operators': `\\ % _ ' " :* & | ! (`,
};

const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

/** Each is valid for some fields and wrong for the others. */
const BOUNDARY_VALUES = {
  null: null,
  'a boolean': true,
  'an object': { toString: null, valueOf: null },
  'an array': [[]],
  'a negative number': -1,
  'a fraction': 1.5,
  'the largest int32': 2 ** 31 - 1,
  'an int32 overflow': 2 ** 31,
  'a huge number': 1e308,
  'an impossible date': '2031-02-30',
  'an impossible instant': '2031-02-30T25:61:00Z',
  'the year 0': '0000-01-01T00:00:00Z',
  'the year 9999': '9999-12-31T23:59:59-23:59',
  'the earliest instant': '1970-01-01T00:00:00+23:59',
  'the latest instant': '2199-12-31T23:59:59.999999999-23:59',
  'a cursor of wrong types': encodeCursor([{}, null]),
  'a cursor with NUL': encodeCursor(['\0', '\0', '\0']),
  'a cursor out of range': encodeCursor(['0000-01-01T00:00:00Z', 2 ** 53, 'a']),
};

/** The text that stands for `value` in a URL or a form. */
function convertToText(value) {
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  return text.slice(0, MAX_TEXT_LENGTH).toWellFormed();
}

function listFieldPaths({ properties = {}, items }) {
  const children = [...Object.entries(properties), ...(items ? [[0, items]] : [])];
  return children.flatMap(([key, child]) => [
    [key],
    ...listFieldPaths(child).map((path) => [key, ...path]),
  ]);
}

let sampleCount = 0;

function sampleItems(items) {
  const length = Math.min(items.length, REFUSED_VALUES_PER_FIELD);
  const subarrays = fc.shuffledSubarray(items, { minLength: length, maxLength: length });
  return fc.sample(subarrays, { seed: SEED + sampleCount++, numRuns: 1 })[0];
}

/**
 * Copies of the valid `sample` with one wrong value each, for every field of `schema`. Values that
 * pass the schema reach the services, so all of them are kept. The others are sampled.
 */
export function generateMutations(schema, sample, { isJson }) {
  const fieldPaths = listFieldPaths(
    z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
  );
  const paths = isJson ? [[], ...fieldPaths] : fieldPaths.filter((path) => path.length === 1);

  function buildMutations(path, values) {
    return Object.entries(values).map(([valueName, value]) => {
      const { input } = set(
        { input: isJson ? structuredClone(sample) : { ...sample } },
        ['input', ...path],
        isJson ? value : convertToText(value),
      );
      const isValid = schema.safeParse(input).success;
      return {
        description: `${path.join('.')} = ${valueName}`,
        input,
        isValid,
        mustBeRefused: !isValid || (isJson && valueName in UNSTORABLE_VALUES),
      };
    });
  }

  return paths.flatMap((path) => {
    const [{ isValid: isFreeText }] = buildMutations(path, { sentence: 'Any text.' });
    const mutations = [
      ...buildMutations(path, { ...UNSTORABLE_VALUES, ...TEXT_VALUES }),
      // To a free-text field, a wrong date or cursor is ordinary text.
      ...buildMutations(path, BOUNDARY_VALUES).filter(({ isValid }) => !(isFreeText && isValid)),
    ];
    const [validMutations, invalidMutations] = partition(mutations, ({ isValid }) => isValid);
    return [...sampleItems(invalidMutations), ...validMutations];
  });
}
