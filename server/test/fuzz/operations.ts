import { readFileSync } from 'node:fs';

const documentText = readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8');
const { paths, components } = JSON.parse(documentText);

export function resolveSchema(schema) {
  return schema.$ref ? components.schemas[schema.$ref.split('/').at(-1)] : schema;
}

/** Lists the properties of a JSON body in the form of OpenAPI parameters. */
function listBodyFields(requestBody) {
  const { properties = {}, required = [] } = resolveSchema(
    requestBody?.content['application/json']?.schema ?? {},
  );
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    schema,
    in: 'body',
    required: required.includes(name),
  }));
}

export const OPERATIONS = Object.keys(paths).flatMap((path) =>
  Object.keys(paths[path]).map((method) => {
    const { parameters = [], requestBody } = paths[path][method];
    const fields = [...parameters, ...listBodyFields(requestBody)];
    return { method: method.toUpperCase(), path, fields };
  }),
);

export type Operation = (typeof OPERATIONS)[number];

/** A lone surrogate has no UTF-8 form, so it is sent as the invalid bytes of one. */
function encodeUrlValue(value: unknown) {
  const text = typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  return text
    .split(/\p{Surrogate}/u)
    .map(encodeURIComponent)
    .join('%ED%A0%80');
}

/** `values` has the order of `fields`. An array in the query string repeats its key. */
export function buildRequest({ method, path, fields }: Operation, values: unknown[]) {
  let url = path;
  let payload: Record<string, unknown> | undefined;
  const queryPairs: string[] = [];
  for (const [index, { name, in: location }] of fields.entries()) {
    const value = values[index];
    if (location === 'path') {
      url = url.replace(`{${name}}`, encodeUrlValue(value));
    } else if (location === 'body') {
      payload = { ...payload, [name]: value };
    } else if (value !== undefined) {
      queryPairs.push(...[value].flat().map((item) => `${name}=${encodeUrlValue(item)}`));
    }
  }
  return { method, url: `${url}?${queryPairs.join('&')}`, payload };
}
