import fc from 'fast-check';
import { TEST_NOW, TEST_TODAY } from '../test-server.ts';
import { sampleValues } from './sampling.ts';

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

/** Validates one field alone. A rule that throws for lack of a sibling field counts as passed. */
export function acceptsValue(schema, value) {
  try {
    return schema.isValidSync(value, { parent: {} });
  } catch {
    return true;
  }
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

/** Lists generators for a scalar field, the one that is most likely to be accepted first. */
function listScalarArbitraries(schema) {
  const { oneOf, tests } = schema.describe();
  const values = [...oneOf, ...ORDINARY_VALUES[schema.type]].filter((value) =>
    acceptsValue(schema, value),
  );
  if (values.length > 0) {
    return toConstants(values);
  }
  const { min, regex } = Object.assign({}, ...tests.map(({ params }) => params));
  // fast-check generates no text for a lookahead.
  return regex
    ? [fc.stringMatching(new RegExp(regex.source.replace(/\(\?=.*?\)/, '')))]
    : toConstants([min ?? '']);
}

function toConstants(values) {
  return values.map((value) => fc.constant(value));
}

/** `combineArbitraries` makes one generator of a field's alternatives. */
function buildInputArbitrary(route, valuesByField, combineArbitraries) {
  function listPresentArbitraries(schema, fieldName) {
    if (schema.type === 'object') {
      const fields = Object.entries(schema.fields).map(([name, field]) => [
        name,
        createFieldArbitrary(field, name),
      ]);
      return [fc.record(Object.fromEntries(fields), { noNullPrototype: true })];
    }
    if (schema.type === 'array') {
      const singleItem = fc.tuple(
        combineArbitraries(listPresentArbitraries(schema.innerType, fieldName)),
      );
      return acceptsValue(schema, []) ? [singleItem, fc.constant([])] : [singleItem];
    }
    // A client makes the id of some new records.
    return isIdField(schema)
      ? [...toConstants(listCandidateIds(valuesByField, route, fieldName)), fc.uuid()]
      : listScalarArbitraries(schema);
  }

  function createFieldArbitrary(schema, fieldName) {
    if (valuesByField[fieldName] && !isIdField(schema)) {
      return combineArbitraries(toConstants(valuesByField[fieldName]));
    }
    const present = combineArbitraries(listPresentArbitraries(schema, fieldName));
    const { nullable, optional } = schema.describe();
    const absent = fc.constant(nullable ? null : undefined);
    return nullable || optional ? combineArbitraries([absent, present]) : present;
  }

  return listPresentArbitraries(route.input, '')[0];
}

/** Generates ordinary inputs of `route` from its schema, with ids from `valuesByField`. */
export function createInputArbitrary(route, valuesByField) {
  return buildInputArbitrary(route, valuesByField, ([first, ...others]) =>
    others.length > 0 ? fc.oneof({ weight: 2, arbitrary: first }, fc.oneof(...others)) : first,
  );
}

/** Returns the input in which every field has its most likely value. */
export function createTypicalInput(route, valuesByField) {
  const arbitrary = buildInputArbitrary(route, valuesByField, ([first]) => first);
  return sampleValues(arbitrary, 1, route.path)[0];
}
