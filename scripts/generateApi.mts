// Generates the app's API types, route table, field limits and periods from server/openapi.json.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import openapiTS, { astToString } from 'openapi-typescript';

interface JsonSchema {
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  'x-periods'?: Record<string, number>;
}

interface Operation {
  operationId: string;
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

const LIMIT_KEYWORDS = [
  'minLength',
  'maxLength',
  'minimum',
  'maximum',
  'minItems',
  'maxItems',
  'x-maxNightCount',
];
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n';
const outputDirectory = 'src/api/generated';

/** The limits of `schema` and of its nested fields, or undefined if there are none. */
function extractLimits(schema: JsonSchema): object | undefined {
  const ownLimits = Object.entries(schema).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword));
  const fieldLimits = Object.entries(schema.properties ?? schema.items?.properties ?? {})
    .map(([name, field]) => [name, extractLimits(field)])
    .filter(([, limits]) => limits);
  return ownLimits.length + fieldLimits.length > 0
    ? Object.fromEntries([...ownLimits, ...fieldLimits])
    : undefined;
}

function printConstant(name: string, entries: [string, object | undefined][]): string {
  const lines = entries
    .filter(([, value]) => value)
    .map(([key, value]) => `  ${key}: ${JSON.stringify(value)},\n`);
  return `${HEADER}export const ${name} = {\n${lines.join('')}} as const;\n`;
}

const document = JSON.parse(readFileSync('server/openapi.json', 'utf8'));
const operations = Object.entries<Record<string, Operation>>(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({ ...operation, method, path })),
);

const files = {
  'schema.ts': HEADER + astToString(await openapiTS(document, { defaultNonNullable: false })),
  'routes.ts': printConstant(
    'routes',
    operations.map(({ operationId, method, path }) => [operationId, { method, path }]),
  ),
  'fieldLimits.ts': printConstant(
    'fieldLimits',
    operations.map(({ operationId, requestBody }) => [
      operationId,
      extractLimits(Object.values(requestBody?.content ?? {})[0]?.schema ?? {}),
    ]),
  ),
  'periods.ts': printConstant(
    'periods',
    Object.entries<JsonSchema>(document.components.schemas).map(([name, schema]) => [
      name,
      schema['x-periods'],
    ]),
  ),
};

mkdirSync(outputDirectory, { recursive: true });
for (const [name, content] of Object.entries(files)) writeFileSync(`${outputDirectory}/${name}`, content);
