import { isDeepStrictEqual } from 'node:util';

interface OpenApiDocument {
  paths?: object;
  components?: object;
}

function isNamedSchema(node: object): node is { title: string } {
  return 'title' in node && typeof node.title === 'string';
}

/** Moves every schema that has a `title` into `components.schemas` and references it there. */
export function extractComponents(document: OpenApiDocument): OpenApiDocument {
  const schemas = new Map<string, object>();

  function replaceNamedSchemas(node: unknown): unknown {
    if (Array.isArray(node)) {
      return node.map(replaceNamedSchemas);
    }
    if (typeof node !== 'object' || node === null) {
      return node;
    }
    const schema = Object.fromEntries(
      Object.entries(node).map(([key, value]) => [key, replaceNamedSchemas(value)]),
    );
    if (!isNamedSchema(schema)) {
      return schema;
    }
    const existingSchema = schemas.get(schema.title);
    if (existingSchema && !isDeepStrictEqual(existingSchema, schema)) {
      throw new Error(`Two different schemas have the title ${schema.title}`);
    }
    schemas.set(schema.title, schema);
    return { $ref: `#/components/schemas/${schema.title}` };
  }

  const paths = replaceNamedSchemas(sortByKey(Object.entries(document.paths ?? {}))) as object;
  const components = { ...document.components, schemas: sortByKey([...schemas]) };
  return { ...document, paths, components };
}

function sortByKey(entries: [string, unknown][]): object {
  return Object.fromEntries(entries.toSorted(([first], [second]) => (first < second ? -1 : 1)));
}
