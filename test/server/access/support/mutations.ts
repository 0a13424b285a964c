import { hasJsonBody } from '@diario/core/api/route';
import fc from 'fast-check';
import { badHeaderValue, defineBadJson, defineBadText } from './bad-values';

const UNDECLARED_NAME = 'constructor';
const HEADER_NAMES = [
  'authorization',
  'content-type',
  'content-encoding',
  'idempotency-key',
  'range',
  'if-none-match',
  'accept',
  'origin',
  'x-forwarded-for',
];
const PLACEHOLDER = 'MUTATED_VALUE';

/** Such as `['items', '0', 'belt']`. */
function listKeyPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listKeyPaths(child).map((keyPath) => [key, ...keyPath]),
  ]);
}

/** Removes the field when `json` is undefined. */
function setJsonField(request, keyPath, json) {
  const fields = JSON.parse(request.body);
  const parent = keyPath.slice(0, -1).reduce((value, key) => value[key], fields);
  parent[keyPath.at(-1)] = json && PLACEHOLDER;
  return { ...request, body: JSON.stringify(fields).replace(`"${PLACEHOLDER}"`, () => json) };
}

/** Removes, replaces or repeats the parameter, by the number of `encodedValues`. */
function setQueryParameter(request, name, encodedValues) {
  const [pathname, query = ''] = request.path.split('?');
  const otherPairs = query.split('&').filter((pair) => pair && !pair.startsWith(`${name}=`));
  const pairs = [...otherPairs, ...encodedValues.map((value) => `${name}=${value}`)];
  return { ...request, path: `${pathname}?${pairs.join('&')}` };
}

function defineBadBody(body) {
  const bytes = Buffer.from(body);
  const offset = fc.nat(bytes.length - 1);
  return fc.oneof(
    offset.map((length) => bytes.subarray(0, length)),
    fc
      .tuple(offset, fc.nat(255))
      .map(([index, byte]) => Buffer.from(bytes).fill(byte, index, index + 1)),
    fc.uint8Array().map((randomBytes) => Buffer.from(randomBytes)),
  );
}

/** An arbitrary of requests that each differ in one part from the case's valid `request`. */
export function defineMutatedRequest({ route, input, headers }, request, knownIds) {
  const badText = defineBadText(knownIds);
  const badJson = defineBadJson(badText);
  const encodedText = fc.oneof(
    { weight: 9, arbitrary: badText.map((text) => encodeURIComponent(text.toWellFormed())) },
    fc.constantFrom('%', '%ff', '%ed%a0%bd', '..'),
  );
  const isInPath = (name) => route.id.includes(`:${name}`);
  const fieldNames = Object.keys(route.schema.fields).filter((name) => !isInPath(name));
  const pathValues = Object.keys(input)
    .filter(isInPath)
    .map((name) => input[name]);

  const mutations = [];
  function addMutation(weight, arbitraries, mutate) {
    mutations.push({
      weight,
      arbitrary: fc.tuple(...arbitraries).map((values) => mutate(...values)),
    });
  }

  const headerName = fc.constantFrom(...HEADER_NAMES, ...Object.keys(headers ?? {}));
  addMutation(2, [headerName, badHeaderValue], (name, value) => ({
    ...request,
    headers: { ...request.headers, [name]: value },
  }));
  if (pathValues.length > 0) {
    addMutation(8, [fc.constantFrom(...pathValues), encodedText], (value, text) => ({
      ...request,
      path: request.path.replace(value, () => text),
    }));
  }
  if (request.body) {
    const badBody = fc.oneof(defineBadBody(request.body), badJson);
    addMutation(route.hasFileBody ? 8 : 1, [badBody], (body) => ({ ...request, body }));
  }
  if (fieldNames.length === 0) return fc.oneof(...mutations);

  if (hasJsonBody(route)) {
    const keyPath = fc.constantFrom(
      [UNDECLARED_NAME],
      ...fieldNames.map((name) => [name]),
      ...listKeyPaths(JSON.parse(request.body)),
    );
    const optionalJson = fc.option(badJson, { nil: undefined, freq: 20 });
    addMutation(16, [keyPath, optionalJson], (keys, json) => setJsonField(request, keys, json));
  } else {
    const fieldName = fc.constantFrom(...fieldNames);
    addMutation(12, [fieldName, encodedText], (name, text) =>
      setQueryParameter(request, name, [text]),
    );
    addMutation(
      4,
      [fc.constantFrom(UNDECLARED_NAME, ...fieldNames), fc.array(encodedText, { maxLength: 3 })],
      (name, texts) => setQueryParameter(request, name, texts),
    );
  }
  return fc.oneof(...mutations);
}
