import fc from 'fast-check';
import { TEST_NOW, TEST_TODAY } from '../test-server.ts';

const ANY_ID = '00000000-0000-4000-8000-000000000000';

/** A field takes those of these values that its schema accepts, the first one most often. */
const ORDINARY_VALUES = {
  boolean: [true, false],
  number: [1, 0, 2, 10],
  string: [
    'Obyčejný text',
    'Text',
    TEST_TODAY,
    '2027-01-19',
    '2027-02-02',
    '2027-06-30',
    '08:00',
    '15:45',
    new Date(TEST_NOW).toISOString(),
    'nekdo@example.org',
  ],
};

export function isIdField(schema) {
  return (
    schema.type === 'string' && schema.isValidSync(ANY_ID) && !schema.isValidSync(`${ANY_ID}0`)
  );
}

/** Applies the field's own rules, without those that compare it with another field. */
export function acceptsValue(schema, value) {
  return schema.isValidSync(value, { parent: {} });
}

function preferFirst(values) {
  return fc.oneof(
    { weight: 2, arbitrary: fc.constant(values[0]) },
    { weight: 1, arbitrary: fc.constantFrom(...values) },
  );
}

/** Finds the ids for `studentIds`, `reportId` (`messageReportId`), or `id` in `/rooms/:id`. */
export function listCandidateIds(idsByField, route, fieldName) {
  const collection = /([\w-]+?)(?:(?<=ss)e)?s\/:id\b/.exec(route.path)?.[1] ?? 'student';
  const name = fieldName === 'id' ? `${collection}Id` : fieldName.replace(/s$/, '');
  const suffix = name.replaceAll('-', '').toLowerCase();
  const similarField = Object.keys(idsByField).find(
    (field) => field.toLowerCase().endsWith(suffix) || suffix.endsWith(field.toLowerCase()),
  );
  return idsByField[name] ?? idsByField[similarField] ?? idsByField.studentId;
}

function createScalarArbitrary(schema) {
  const { oneOf, tests } = schema.describe();
  if (oneOf.length > 0) {
    return fc.constantFrom(...oneOf);
  }
  const { min, regex } = Object.assign({}, ...tests.map(({ params }) => params));
  const values = ORDINARY_VALUES[schema.type].filter((value) => acceptsValue(schema, value));
  if (values.length > 0) {
    return preferFirst(values);
  }
  // fast-check generates no text for a lookahead.
  return regex
    ? fc.stringMatching(new RegExp(regex.source.replace(/\(\?=.*?\)/, '')))
    : fc.constant(min ?? '');
}

/** Generates ordinary inputs of `route` from its schema, with ids from `valuesByField`. */
export function createInputArbitrary(route, valuesByField) {
  function createPresentArbitrary(schema, fieldName) {
    if (schema.type === 'object') {
      const fields = Object.entries(schema.fields);
      return fc.record(
        Object.fromEntries(
          fields.map(([name, field]) => [name, createFieldArbitrary(field, name)]),
        ),
        { noNullPrototype: true },
      );
    }
    if (schema.type === 'array') {
      const singleItem = fc.tuple(createPresentArbitrary(schema.innerType, fieldName));
      return acceptsValue(schema, [])
        ? fc.oneof({ weight: 2, arbitrary: singleItem }, fc.constant([]))
        : singleItem;
    }
    if (isIdField(schema)) {
      // A client makes the id of some new records.
      return fc.oneof(
        { weight: 6, arbitrary: preferFirst(listCandidateIds(valuesByField, route, fieldName)) },
        { weight: route.isCommand ? 3 : 1, arbitrary: fc.uuid() },
      );
    }
    const knownValues = valuesByField[fieldName];
    return knownValues ? preferFirst(knownValues) : createScalarArbitrary(schema);
  }

  function createFieldArbitrary(schema, fieldName) {
    const arbitrary = createPresentArbitrary(schema, fieldName);
    const { nullable, optional } = schema.describe();
    return nullable || optional
      ? fc.oneof(arbitrary, { weight: 2, arbitrary: fc.constant(nullable ? null : undefined) })
      : arbitrary;
  }

  return createPresentArbitrary(route.input, '');
}
