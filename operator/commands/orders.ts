import { type Command, Option } from 'commander';
import { type Firestore, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';

import { handleOperatorCancelOrder } from '../../functions/src/rewards/cancelOrder';
import { parseDocument, readPages } from '../../functions/src/shared/documents';
import { idSchema } from '../../src/domain/ids';
import { type Order, orderSchema } from '../../src/domain/rewards/schemas';
import { getJapanDate } from '../../src/domain/time/calendar';
import { addCommand, type OperatorContext } from '../context';
import { changeStates } from '../shipping/changeStates';
import { writeShippingTable } from '../shipping/orderTable';
import { assertCreatable, createFileAtomically } from '../shipping/outputFiles';
import { addSelectionOptions, readSelectedIds, type SelectionOptions } from '../shipping/selection';
import { parseArgument } from '../tables/importCommand';
import { formatRow } from '../tables/writeTable';

const PAGE_SIZE = 500;
const RECENT_ORDER_COUNT = 100;

const ORDER_ID_COLUMN = {
  name: 'orderId',
  // An exported ID that consists of digits has a leading apostrophe.
  schema: z
    .string()
    .transform((text) => text.replace(/^'/, ''))
    .pipe(idSchema),
};

const TRANSITIONS = [
  { commandName: 'ship', fromState: 'placed', toState: 'shipped' },
  { commandName: 'deliver', fromState: 'shipped', toState: 'delivered' },
] as const;

/** Oldest first. Sorted here, so that the query needs no composite index. */
async function readOrdersInState(context: OperatorContext, state: Order['state']) {
  const firestore = context.getFirestore();
  const firstPageQuery = firestore
    .collection('orders')
    .where('state', '==', state)
    .limit(PAGE_SIZE);
  const orders: Order[] = [];
  for await (const page of readPages(firstPageQuery, PAGE_SIZE)) {
    orders.push(...page.map((snapshot) => parseDocument(orderSchema, snapshot)));
    context.reportProgress('Read', orders.length);
  }
  return orders.sort((first, second) => first.createdAt - second.createdAt);
}

/** Oldest first. */
async function readRecentOrders(firestore: Firestore) {
  const { docs } = await firestore
    .collection('orders')
    .orderBy('createdAt', 'desc')
    .limit(RECENT_ORDER_COUNT)
    .get();
  return docs.map((snapshot) => parseDocument(orderSchema, snapshot)).reverse();
}

async function listOrders(context: OperatorContext, state?: Order['state']): Promise<void> {
  const orders = await (state
    ? readOrdersInState(context, state)
    : readRecentOrders(context.getFirestore()));
  context.print(formatRow(['orderId', 'orderedOn', 'state', 'prize', 'cost', 'uid', 'name']));
  for (const order of orders) {
    const { id, createdAt, prizeTitle, cost, userId, shipName } = order;
    context.print(
      formatRow([id, getJapanDate(createdAt), order.state, prizeTitle, cost, userId, shipName]),
    );
  }
}

async function exportOrders(context: OperatorContext, filePath: string): Promise<void> {
  await assertCreatable(filePath);
  const orders = await readOrdersInState(context, 'placed');
  await createFileAtomically(filePath, (partialPath) => writeShippingTable(partialPath, orders));
  context.print(`Exported ${orders.length} placed orders: ${filePath}`);
}

async function cancelOrder(context: OperatorContext, text: string): Promise<void> {
  const orderId = parseArgument('orderId', text, ORDER_ID_COLUMN.schema);
  const firestore = context.getFirestore();
  const { pointBalance } = await handleOperatorCancelOrder(firestore, context.getNow(), orderId);
  context.print(
    pointBalance === null
      ? `Order ${orderId} is cancelled. The account is deleted, so there is no refund.`
      : `Order ${orderId} is cancelled and refunded. The member's balance is ${pointBalance}.`,
  );
}

export function addOrderCommands(program: Command, context: OperatorContext): void {
  const listExample = 'orders list --state placed';
  const orders = addCommand(program, 'orders', 'List, ship and cancel prize orders', listExample);

  addCommand(orders, 'list', `List the latest ${RECENT_ORDER_COUNT} orders`, listExample)
    .addOption(
      new Option('--state <state>', 'list every order in this state instead').choices(
        orderSchema.shape.state.options,
      ),
    )
    .action(({ state }: { state?: Order['state'] }) => listOrders(context, state));

  addCommand(
    orders,
    'export',
    'Export placed orders for shipping',
    'orders export --output day.csv',
  )
    .requiredOption('--output <csv>', 'the CSV file to create')
    .action(({ output }: { output: string }) => exportOrders(context, output));

  for (const { commandName, fromState, toState } of TRANSITIONS) {
    const command = addCommand(
      orders,
      `${commandName} [orderIds...]`,
      `Mark ${fromState} orders as ${toState}`,
      `orders ${commandName} --file day.csv`,
    );
    addSelectionOptions(command, ORDER_ID_COLUMN).action(
      async (texts: string[], options: SelectionOptions) => {
        const orderIds = await readSelectedIds(texts, options, ORDER_ID_COLUMN);
        const fields = { updatedAt: Timestamp.fromMillis(context.getNow()) };
        const change = { collectionName: 'orders', fromState, toState, fields } as const;
        await changeStates(context, orderIds, change, options);
      },
    );
  }

  addCommand(
    orders,
    'cancel <orderId>',
    'Cancel a placed order, refund its points and restore its stock',
    'orders cancel ORDER_ID',
  ).action((text: string) => cancelOrder(context, text));
}
