import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { findQueries, type FirestoreQuery } from '../support/backendQueries';

// The emulator serves a query without its index, so only this test shows that one is missing.

const ROOT_DIRECTORY = path.join(__dirname, '../..');

function findQueriesInDirectory(directory: string): FirestoreQuery[] {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.ts'))
    .map((file) => path.join(directory, file))
    .flatMap((file) => findQueries(file, readFileSync(path.join(ROOT_DIRECTORY, file), 'utf8')));
}

/** Single-field indexes serve any set of equality filters, or one ordered field. */
function needsCompositeIndex({ equalityFields, orderedFields }: FirestoreQuery): boolean {
  return orderedFields.length > 0 && equalityFields.length + orderedFields.length > 1;
}

function isServedBy(query: FirestoreQuery, index: (typeof indexes)[number]): boolean {
  const leadingFields = index.fields.slice(0, query.equalityFields.length);
  const trailingFields = index.fields.slice(query.equalityFields.length);
  return (
    index.collectionGroup === query.collectionName &&
    leadingFields.every(({ fieldPath }) => query.equalityFields.includes(fieldPath)) &&
    isDeepStrictEqual(
      trailingFields.map(({ fieldPath, order }) => [fieldPath, order]),
      query.orderedFields.map(({ fieldPath, order }) => [fieldPath, order]),
    )
  );
}

/** A field's own override outranks its collection's wildcard. Without either, it is indexed. */
function hasSingleFieldIndex(collectionName: string, fieldPath: string, order: string): boolean {
  const overrides = fieldOverrides.filter((item) => item.collectionGroup === collectionName);
  const override =
    overrides.find((item) => item.fieldPath === fieldPath) ??
    overrides.find((item) => item.fieldPath === '*');
  return override?.indexes.some((index) => index.order === order) ?? true;
}

const queries = ['src/services', 'functions/src', 'operator'].flatMap(findQueriesInDirectory);

it.each(queries)('the query at $location has a limit', (query) => {
  expect(query.hasLimit).toBe(true);
});

it.each(queries.filter(needsCompositeIndex))('the query at $location has its index', (query) => {
  expect(indexes.filter((index) => isServedBy(query, index))).toHaveLength(1);
});

it.each(queries.filter((query) => !indexes.some((index) => isServedBy(query, index))))(
  'the query at $location uses no exempt field',
  ({ collectionName, equalityFields, orderedFields }) => {
    const exemptFields = [
      ...equalityFields.map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
      ...orderedFields,
    ].filter(({ fieldPath, order }) => !hasSingleFieldIndex(collectionName, fieldPath, order));

    expect(exemptFields).toEqual([]);
  },
);

it('declares no index that no query uses', () => {
  expect(indexes.filter((index) => !queries.some((query) => isServedBy(query, index)))).toEqual([]);
});

describe('findQueries', () => {
  it.each([`getDocs(collection(firestore, 'orders'))`, `firestore.collection('orders').get()`])(
    'reports no limit for %s',
    (sourceText) => {
      expect(findQueries('sample.ts', sourceText)).toMatchObject([{ hasLimit: false }]);
    },
  );

  it('orders by a range-filtered field', () => {
    const sourceText = `firestore.collection('prizes').where('cost', '<', 9)`;

    expect(findQueries('sample.ts', sourceText)).toMatchObject([
      { orderedFields: [{ fieldPath: 'cost', order: 'ASCENDING' }] },
    ]);
  });

  it('throws on a filter that is added to another query', () => {
    const sourceText = `query(baseQuery, where('state', '==', 'placed'))`;

    expect(() => findQueries('sample.ts', sourceText)).toThrow('outside its query expression');
  });
});
