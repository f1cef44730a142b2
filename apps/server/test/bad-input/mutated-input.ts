import { hasJsonBody } from '@sis/contract/route';
import fc from 'fast-check';
import { acceptsValue, isIdField, listCandidateIds } from './valid-input.ts';

const DEEP_VALUE = JSON.parse(`${'{"a":'.repeat(500)}1${'}'.repeat(500)}`);

/** Values that hardly any field accepts. */
const MALFORMED_VALUES = [
  undefined,
  null,
  true,
  -1,
  1e308,
  '',
  'a\0b',
  'ř'.repeat(100_000),
  '2027-02-30',
  '0000-00-00',
  '9999-12-31',
  '24:60',
  'NaN',
  'Infinity',
  [],
  [null],
  [[]],
  {},
  DEEP_VALUE,
];
/** A URL cannot encode a lone surrogate. */
const MALFORMED_BODY_VALUES = ['a\ud800', Array.from({ length: 50_000 }, () => 0)];

/** A field gets those of these values that its schema accepts, so they reach the handler. */
const EXTREME_VALUES = {
  boolean: [true, false],
  number: [0, -1, 0.5, 0.01, 2 ** 15, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e21, 1e308, -1e308],
  string: [
    '',
    ' ',
    '\u200b',
    '%_\\',
    `'"; --{,}`,
    'a\r\nb',
    '../..',
    '__proto__',
    'constructor',
    '1900-01-01',
    '2199-12-31',
    '2026-08-31',
    '2026-09-01',
    '2027-01-10',
    '2027-03-28',
    '2027-08-31',
    '00:00',
    '02:30',
    '23:59',
    '1900-01-01T00:00:00.000Z',
    '2199-12-31T23:59:59.999Z',
  ],
};

/** Lists every field and list item of `value`, at any depth. */
function listFields(schema, value, path = [], name = '') {
  const self = path.length > 0 ? [{ schema, value, path, name }] : [];
  if (!value || (schema.type !== 'object' && schema.type !== 'array')) {
    return self;
  }
  const children =
    schema.type === 'array'
      ? value.flatMap((item, index) => listFields(schema.innerType, item, [...path, index], name))
      : Object.entries(schema.fields).flatMap(([key, field]) =>
          listFields(field, value[key], [...path, key], key),
        );
  return [...self, ...children];
}

function replaceValue(container, [key, ...remainingPath], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = remainingPath.length > 0 ? replaceValue(copy[key], remainingPath, value) : value;
  return copy;
}

function listExtremeValues({ schema, value, name }, route, idSources) {
  const { tests, oneOf } = schema.describe();
  const { min = 0, max = 1000 } = Object.assign({}, ...tests.map(({ params }) => params));
  if (schema.type === 'object') {
    return [{ ...value, constructor: 1 }];
  }
  if (schema.type === 'array') {
    const [item] = value ?? [];
    return [[], [item, item], Array.from({ length: max }, () => item)];
  }
  if (isIdField(schema)) {
    // The id of a parent stands for an existing id of the wrong kind.
    return idSources.flatMap((ids) => [listCandidateIds(ids, route, name)[0], ids.parentId[0]]);
  }
  const isFreeText = schema.type === 'string' && acceptsValue(schema, 'Obyčejný text');
  const values = [...EXTREME_VALUES[schema.type], ...oneOf]
    .filter((extreme) => !isFreeText || !/^\d/.test(extreme))
    // U+FDFA has 18 characters after compatibility normalization.
    .concat(schema.type === 'number' ? [min, max] : ['ř'.repeat(max), '\ufdfa'.repeat(max)]);
  return [null, ...values].filter((extreme) => acceptsValue(schema, extreme));
}

/** Lists the variants of `input` in which one field is extreme, or is an id from `idSources`. */
export function listExtremeInputs(route, input, idSources) {
  return listFields(route.input, input).flatMap((field) =>
    [...new Set(listExtremeValues(field, route, idSources))]
      .filter((value) => value !== field.value)
      .map((value) => replaceValue(input, field.path, value)),
  );
}

/** Generates variants of `input` in which one field is malformed. */
export function createMalformedArbitrary(route, input) {
  const paths = [['unknownField'], ...listFields(route.input, input).map(({ path }) => path)];
  return fc.constantFrom(...paths).chain((path) => {
    const isInBody = hasJsonBody(route) && !route.path.includes(`:${path[0]}`);
    return fc
      .constantFrom(...MALFORMED_VALUES, ...(isInBody ? MALFORMED_BODY_VALUES : []))
      .map((value) => replaceValue(input, path, value));
  });
}
