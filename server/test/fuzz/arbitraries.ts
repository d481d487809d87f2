import fc from 'fast-check';
import { resolveSchema, type Operation } from './operations.js';

const EDGE_TEXTS = [
  ...['', ' ', '\0', '\r\n', '\ud800', '\udc00', '\u202e', '\u0640', '\u064b', '😀', '٣', '𝟡'],
  // These grow under Unicode normalization or case conversion.
  ...['ﷺ', 'ß', 'İ'],
  ...["'", '"', '\\', '%', '?', '(', '../', '<b>', '__proto__', 'constructor', 'toString'],
  ...['NaN', 'Infinity', '1e400', '-0', '0x10', '9'.repeat(20)],
];
const EDGE_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, 1e21, 1e308, -1e308, 5e-324];
const EDGE_DATES = [
  '0000-01-01',
  '0099-12-31',
  '1969-12-31',
  '2024-02-29',
  '2027-03-15',
  '9999-12-31',
];
const EDGE_TIMES = [
  'T00:00:00Z',
  'T23:59:60Z',
  'T23:59:59.999999-23:59',
  ' 00:00:00+14',
  't12:00:00z',
];

const anyText = fc.oneof(
  fc.constantFrom(...EDGE_TEXTS),
  fc.string({ unit: fc.constantFrom(...EDGE_TEXTS, 'a', 'ب', '1') }),
  fc.string({ unit: 'binary' }),
);
const anyValue = fc.oneof(
  anyText,
  fc.constantFrom(...EDGE_NUMBERS, null, undefined, true, 'a'.repeat(5000)),
  fc.jsonValue({ maxDepth: 3 }),
);
const encodedJson = fc
  .oneof(anyValue, fc.array(anyValue, { maxLength: 3 }))
  .map((value) => Buffer.from(JSON.stringify(value ?? null)).toString('base64url'));

function generateString({ format, pattern, maxLength = 100 }) {
  const date = fc.constantFrom(...EDGE_DATES);
  switch (format) {
    case 'uuid':
      return fc.mixedCase(fc.uuid());
    case 'date':
      return date;
    case 'date-time':
      return fc.tuple(date, fc.constantFrom(...EDGE_TIMES)).map((parts) => parts.join(''));
  }
  if (pattern) {
    return fc.stringMatching(new RegExp(pattern.replace('\\p{Nd}', '[0-9٠-٩०-९]')));
  }
  const longestText = anyText.map((text) =>
    [...text.repeat(maxLength)].slice(0, maxLength).join(''),
  );
  return fc.oneof(anyText, longestText);
}

/** Generates values that `reference` mostly accepts, biased to its boundaries. */
function generateSchemaValue(reference): fc.Arbitrary<unknown> {
  const schema = resolveSchema(reference);
  const { minimum: min, maximum: max } = schema;
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  if (Array.isArray(schema.type)) {
    return fc.oneof(...schema.type.map((type) => generateSchemaValue({ ...schema, type })));
  }
  switch (schema.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min, max, noNaN: true });
    case 'string':
      return generateString(schema);
    case 'array':
      return fc.array(generateSchemaValue(schema.items), {
        minLength: schema.minItems,
        maxLength: 3,
      });
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(schema.properties).map(([name, value]) => [
            name,
            generateSchemaValue(value),
          ]),
        ),
      );
    default:
      throw new Error(`No arbitrary generates the schema ${JSON.stringify(schema)}`);
  }
}

function generateMutation(field, usualValue: fc.Arbitrary<unknown>) {
  return fc.oneof(
    { weight: 4, arbitrary: generateSchemaValue(field.schema) },
    { weight: field.name === 'cursor' ? 4 : 0, arbitrary: encodedJson },
    { weight: 2, arbitrary: anyValue },
    fc.tuple(usualValue, anyText).map(([value, suffix]) => `${value}${suffix}`),
    fc.tuple(usualValue, usualValue),
  );
}

/** Generates a value per field. Most are known values, so that a request reaches its handler. */
export function generateValues({ fields }: Operation, knownValuesByField: unknown[][]) {
  const arbitraries = fields.map((field, index) => {
    const knownValues = knownValuesByField[index];
    const usualValue =
      knownValues.length > 0 && !resolveSchema(field.schema).enum
        ? fc.constantFrom(...knownValues)
        : generateSchemaValue(field.schema);
    const arbitrary = field.required ? usualValue : fc.oneof(usualValue, fc.constant(undefined));
    return fc.oneof({ weight: fields.length, arbitrary }, generateMutation(field, usualValue));
  });
  return fc.tuple(...arbitraries);
}
