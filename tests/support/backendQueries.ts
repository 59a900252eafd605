import ts from 'typescript';

export interface IndexField {
  fieldPath: string;
  order: string;
}

export interface FirestoreQuery {
  location: string;
  collectionName: string;
  hasLimit: boolean;
  equalityFields: string[];
  /** The `orderBy` fields, then the range-filtered fields that Firestore orders by implicitly. */
  orderedFields: IndexField[];
}

const DOCUMENT_ID_FIELD = '__name__';
const EQUALITY_OPERATORS = ['==', 'in', 'array-contains', 'array-contains-any'];
const FIELD_CONSTRAINTS = ['where', 'orderBy'];

function getCallName({ expression }: ts.CallExpression): string {
  return ts.isPropertyAccessExpression(expression) ? expression.name.text : expression.getText();
}

function getLocation(node: ts.Node): string {
  const file = node.getSourceFile();
  return `${file.fileName}:${file.getLineAndCharacterOfPosition(node.getStart()).line + 1}`;
}

function getLiteralArgument(call: ts.CallExpression, index: number): string {
  const argument = call.arguments.at(index);
  if (argument && ts.isStringLiteralLike(argument)) return argument.text;
  if (argument?.getText().endsWith('documentId()')) return DOCUMENT_ID_FIELD;
  throw new Error(`${getLocation(call)}: argument index=${index} must be a string literal`);
}

function expandDisjunction(call: ts.CallExpression): ts.CallExpression[] {
  return getCallName(call) === 'or' ? call.arguments.filter(ts.isCallExpression) : [call];
}

/** The other arguments of a client `query(...)`, or the following calls of an admin chain. */
function listConstraints(collectionCall: ts.CallExpression): ts.CallExpression[] {
  const { parent } = collectionCall;
  if (ts.isCallExpression(parent)) {
    return getCallName(parent) === 'query'
      ? parent.arguments.slice(1).filter(ts.isCallExpression).flatMap(expandDisjunction)
      : [parent];
  }
  const calls: ts.CallExpression[] = [];
  let node: ts.Node = collectionCall;
  while (ts.isPropertyAccessExpression(node.parent) && ts.isCallExpression(node.parent.parent)) {
    calls.push(node.parent.parent);
    node = node.parent.parent;
  }
  return calls;
}

function describeQuery(
  collectionCall: ts.CallExpression,
  calls: ts.CallExpression[],
): FirestoreQuery {
  const selectCalls = (name: string) => calls.filter((call) => getCallName(call) === name);
  const filters = selectCalls('where').map((call) => ({
    fieldPath: getLiteralArgument(call, 0),
    isEquality: EQUALITY_OPERATORS.includes(getLiteralArgument(call, 1)),
  }));
  const orderedFields = selectCalls('orderBy').map((call) => ({
    fieldPath: getLiteralArgument(call, 0),
    order: call.arguments[1] && getLiteralArgument(call, 1) === 'desc' ? 'DESCENDING' : 'ASCENDING',
  }));
  for (const { fieldPath, isEquality } of filters) {
    if (!isEquality && !orderedFields.some((field) => field.fieldPath === fieldPath)) {
      orderedFields.push({ fieldPath, order: orderedFields.at(-1)?.order ?? 'ASCENDING' });
    }
  }
  // Every index ends with the document ID, in the direction of its last field.
  const [previousField, lastField] = [orderedFields.at(-2), orderedFields.at(-1)];
  if (
    lastField?.fieldPath === DOCUMENT_ID_FIELD &&
    lastField.order === (previousField?.order ?? 'ASCENDING')
  ) {
    orderedFields.pop();
  }
  return {
    location: getLocation(collectionCall),
    // A query without a field needs no index, so it can name its collection with a variable.
    collectionName:
      filters.length + orderedFields.length > 0 ? getLiteralArgument(collectionCall, -1) : '',
    hasLimit: selectCalls('limit').length > 0,
    equalityFields: filters
      .filter(({ isEquality, fieldPath }) => isEquality && fieldPath !== DOCUMENT_ID_FIELD)
      .map(({ fieldPath }) => fieldPath),
    orderedFields,
  };
}

/**
 * Finds the queries of a source file. Each must be one expression with literal names, so this
 * throws on a `where` or `orderBy` that it cannot attribute to a collection.
 */
export function findQueries(fileName: string, sourceText: string): FirestoreQuery[] {
  const calls: ts.CallExpression[] = [];
  function collectCalls(node: ts.Node) {
    if (ts.isCallExpression(node)) calls.push(node);
    ts.forEachChild(node, collectCalls);
  }
  collectCalls(ts.createSourceFile(fileName, sourceText, ts.ScriptTarget.Latest, true));

  const expressions = calls
    .filter((call) => getCallName(call) === 'collection')
    .map((call) => ({ call, constraints: listConstraints(call) }))
    .filter(({ constraints }) => !constraints.some((call) => getCallName(call) === 'doc'));
  const attributedCalls = new Set(expressions.flatMap(({ constraints }) => constraints));
  const unattributedCall = calls.find(
    (call) => FIELD_CONSTRAINTS.includes(getCallName(call)) && !attributedCalls.has(call),
  );
  if (unattributedCall) {
    throw new Error(`${getLocation(unattributedCall)}: constraint is outside its query expression`);
  }
  return expressions.map(({ call, constraints }) => describeQuery(call, constraints));
}
