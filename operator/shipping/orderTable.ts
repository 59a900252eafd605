import { formatPostalCode } from '../../src/domain/input/contact';
import type { Order } from '../../src/domain/rewards/schemas';
import { getJapanDate } from '../../src/domain/time/calendar';
import { writeTable } from '../tables/writeTable';

/**
 * Hyphens keep the leading zero in a spreadsheet. An area code has 2 to 5 digits, and one outside
 * Tokyo and Osaka is grouped as 3, which dials the same.
 */
function hyphenatePhoneNumber(digits: string): string {
  return digits.replace(/^(0[36]|\d{3})(\d+)(\d{4})$/, '$1-$2-$3');
}

const COLUMNS: Record<string, (order: Order) => string> = {
  orderId: ({ id }) => id,
  orderedOn: ({ createdAt }) => getJapanDate(createdAt),
  prizeId: ({ prizeId }) => prizeId,
  prize: ({ prizeTitle, prizeTitleJa }) => prizeTitleJa ?? prizeTitle,
  name: ({ shipName }) => shipName,
  postalCode: ({ postalCode }) => formatPostalCode(postalCode),
  address: ({ address }) => address,
  phone: ({ phone }) => hyphenatePhoneNumber(phone),
};

export function writeShippingTable(filePath: string, orders: Order[]): Promise<void> {
  const rows = orders.map((order) => Object.values(COLUMNS).map((getCell) => getCell(order)));
  return writeTable(filePath, Object.keys(COLUMNS), rows);
}
