import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { createPinHash, type ApiClient } from '../../dev/apiClient.js';
import type { TestFamily } from '../../dev/factories.js';

const document = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));
const jpeg = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer();

export const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    path,
    method: method.toUpperCase(),
  })),
);

const examplesByField = {
  timezone: 'Europe/Paris',
  currency: 'GBP',
  email: 'someone@example.com',
  pinHash: createPinHash('1234'),
  recordTypes: 'events',
  cursor: undefined,
  monthlyWeekends: null,
  occurrence: 1,
  birthYear: 2018,
  amountMinor: 1000,
  reminderOffsets: [60],
  allDay: false,
  end: null,
};

/** The id of one of the family's records for each kind of id that a request can hold. */
export async function loadIds(family: TestFamily) {
  const { records } = await family.alex.api.call('GET', '/sync');
  const getId = (type) => records[type]?.[0].id ?? randomUUID();
  const idsByName = {
    child: family.miaId,
    parent: family.alex.id,
    sequence: family.alex.id,
    receipt: getId('photos'),
    ref: getId('events'),
    record: family.miaId,
  };
  const { records: sessions } = await family.sam.api.call('GET', '/auth/sessions');
  return {
    /** `id` in a body names a new record. */
    forField(name: string) {
      const kind = Object.keys(idsByName).find((prefix) => name.toLowerCase().includes(prefix));
      return kind ? idsByName[kind] : name === 'id' ? randomUUID() : getId(name.replace(/Ids?$/, 's'));
    },
    forPath(path: string) {
      const type = path.split('/')[1].replace(/-(\w)/g, (_match, letter) => letter.toUpperCase());
      return type === 'auth' ? sessions[0].id : getId(type);
    },
  };
}

/** A value that satisfies the JSON schema and, as far as possible, the route's own rules. */
function buildExample(schema, name, ids, index = 0) {
  if (name in examplesByField) return examplesByField[name];
  if (schema.$ref) return buildExample(document.components.schemas[schema.$ref.split('/').at(-1)], name, ids);
  const alternatives = schema.oneOf ?? schema.anyOf ?? schema.allOf;
  if (alternatives) return buildExample(alternatives[0], name, ids, index);
  if (schema.enum) return schema.enum[0];

  const examplesByFormat = { date: `2090-01-1${index}`, 'date-time': '2090-01-10T10:00:00.000Z' };
  switch ([schema.type].flat()[0]) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([key, property]) => [
          key,
          buildExample(property, key, ids, index),
        ]),
      );
    case 'array':
      return Array.from({ length: schema.minItems ?? 1 }, (_, itemIndex) =>
        buildExample(schema.items, name, ids, itemIndex),
      );
    case 'boolean':
      return true;
    case 'string':
      if (schema.format === 'uuid') return ids.forField(name);
      return (
        examplesByFormat[schema.format] ?? (/time$/i.test(name) ? '18:00' : 'x'.repeat(schema.minLength || 1))
      );
    default:
      return schema.minimum ?? 1;
  }
}

export function buildInput(operation, ids) {
  const buildParameters = (location) =>
    Object.fromEntries(
      (operation.parameters ?? [])
        .filter((parameter) => parameter.in === location)
        .map(({ name, schema }) => [
          name,
          location === 'path' && name === 'id'
            ? ids.forPath(operation.path)
            : buildExample(schema, name, ids),
        ]),
    );
  const [content] = Object.values(operation.requestBody?.content ?? {});
  return {
    params: buildParameters('path'),
    query: buildParameters('query'),
    body: content && buildExample(content.schema, 'body', ids),
  };
}

/** The path of every value inside `value`, containers included. */
export function listPaths(value, path = []) {
  if (value === null || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [...path, key],
    ...listPaths(child, [...path, key]),
  ]);
}

export function replaceAt(value, [key, ...rest], replacement) {
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = rest.length > 0 ? replaceAt(value[key], rest, replacement) : replacement;
  return copy;
}

const toText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
const toTextEntries = (values) =>
  Object.entries(values ?? {}).flatMap(([key, value]) => (value === undefined ? [] : [[key, toText(value)]]));

export async function sendInput(api: ApiClient, operation, { params, query, body }) {
  const path = operation.path.replace(
    /\{(\w+)\}/g,
    (_match, name) => encodeURIComponent(`${toText(params?.[name])}`.toWellFormed()) || 'x',
  );
  const url = `${path}?${new URLSearchParams(toTextEntries(query))}`;
  const [mediaType] = Object.keys(operation.requestBody?.content ?? {});
  if (mediaType === 'application/x-www-form-urlencoded') {
    const response = await fetch(api.url + url, {
      method: operation.method,
      body: new URLSearchParams(toTextEntries(body)),
    });
    return { status: response.status, body: await response.text() };
  }
  if (mediaType !== 'multipart/form-data') return api.request(operation.method, url, body);

  const form = new FormData();
  for (const [key, value] of toTextEntries(body))
    form.append(key, key === 'file' && value === 'x' ? new Blob([jpeg], { type: 'image/jpeg' }) : value);
  return api.request(operation.method, url, form);
}
