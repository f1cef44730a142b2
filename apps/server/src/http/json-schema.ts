import type {
  SchemaDescription,
  SchemaFieldDescription,
  SchemaInnerTypeDescription,
  SchemaObjectDescription,
} from 'yup';

export type JsonSchema = Record<string, unknown>;

/**
 * Derives the structure of a yup schema: types, required keys, enums and list bounds. Fastify uses
 * it to refuse malformed bodies cheaply, to serialize responses and to publish OpenAPI.
 */
export function toJsonSchema(field: SchemaFieldDescription): JsonSchema {
  const { type, nullable, oneOf, tests } = field as SchemaDescription;
  const schema: JsonSchema = { type: nullable ? [type, 'null'] : type };

  if (oneOf.length > 0) {
    schema.enum = nullable ? [...oneOf, null] : oneOf;
  }
  if (type === 'object') {
    const fields = Object.entries((field as SchemaObjectDescription).fields);
    schema.properties = Object.fromEntries(
      fields.map(([name, child]) => [name, toJsonSchema(child)]),
    );
    schema.required = fields
      .filter(([, child]) => !(child as SchemaDescription).optional)
      .map(([name]) => name);
  }
  if (type === 'array') {
    schema.items = toJsonSchema(
      (field as SchemaInnerTypeDescription).innerType as SchemaFieldDescription,
    );
    schema.maxItems = tests.find((test) => test.name === 'max')?.params?.max;
  }
  return schema;
}
