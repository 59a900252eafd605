import type { Coordinates } from './schemas';

// JIS X 0410. A 7-digit cell code is the 80 km square (2 digits of latitude, 2 of longitude), the
// 10 km block in it (row and column, 0 to 7) and the block's quadrant (1 SW, 2 SE, 3 NW, 4 NE).

const ROWS_PER_DEGREE = 24;
const COLUMNS_PER_DEGREE = 16;
const CELLS_PER_SQUARE_SIDE = 16;
const ORIGIN_LONGITUDE = 100;
const SQUARE_CODE_LENGTH = 4;
const CELL_CODE_PATTERN = /^\d{4}[0-7]{2}[1-4]$/;

/** Covers the inhabited islands. One bounding box would include Korea, Taiwan and Primorye. */
const JAPAN_BOUNDS = [
  { south: 24, north: 25.25, west: 122.75, east: 125.75 }, // Yaeyama and Miyako
  { south: 25.25, north: 30, west: 126.5, east: 131.5 }, // Okinawa, Daito and Amami
  { south: 30, north: 33.75, west: 128.25, east: 132.25 }, // Kyushu and Goto
  { south: 33.75, north: 34.875, west: 129, east: 131 }, // Tsushima, Iki and the Kanmon Straits
  { south: 32.5, north: 36.5, west: 131, east: 141.25 }, // Shikoku, and Honshu up to Kanto
  { south: 36.5, north: 41.25, west: 136, east: 142.25 }, // Hokuriku and Tohoku
  { south: 41.25, north: 45.625, west: 139.25, east: 146 }, // Hokkaido
  { south: 24.5, north: 32.5, west: 139.5, east: 142.5 }, // Southern Izu Islands and Ogasawara
];

/** The code of the 80 km square that contains the cell. */
export function getSquareCode(cellId: string): string {
  return cellId.slice(0, SQUARE_CODE_LENGTH);
}

function convertToCoordinates(row: number, column: number): Coordinates {
  return {
    latitude: row / ROWS_PER_DEGREE,
    longitude: ORIGIN_LONGITUDE + column / COLUMNS_PER_DEGREE,
  };
}

/** `code` is a 4-digit square or a 7-digit cell. */
export function getMeshCenter(code: string): Coordinates {
  const squareRow = Number(code.slice(0, 2)) * CELLS_PER_SQUARE_SIDE;
  const squareColumn = Number(code.slice(2, 4)) * CELLS_PER_SQUARE_SIDE;
  if (code.length === SQUARE_CODE_LENGTH) {
    const centerOffset = CELLS_PER_SQUARE_SIDE / 2;
    return convertToCoordinates(squareRow + centerOffset, squareColumn + centerOffset);
  }
  const quadrantIndex = Number(code[6]) - 1;
  const row = squareRow + Number(code[4]) * 2 + Math.floor(quadrantIndex / 2);
  const column = squareColumn + Number(code[5]) * 2 + (quadrantIndex % 2);
  return convertToCoordinates(row + 0.5, column + 0.5);
}

function isInJapan({ latitude, longitude }: Coordinates): boolean {
  return JAPAN_BOUNDS.some(
    ({ south, north, west, east }) =>
      latitude >= south && latitude < north && longitude >= west && longitude < east,
  );
}

/** Whether `code` is a well-formed 5 km cell in Japan. */
export function isMapCellId(code: string): boolean {
  return CELL_CODE_PATTERN.test(code) && isInJapan(getMeshCenter(code));
}

function splitCellIndex(cellIndex: number) {
  return {
    square: Math.floor(cellIndex / CELLS_PER_SQUARE_SIDE),
    block: Math.floor((cellIndex % CELLS_PER_SQUARE_SIDE) / 2),
    half: cellIndex % 2,
  };
}

/** The 5 km cell that contains the point, or null outside Japan. */
export function getMapCellId(latitude: number, longitude: number): string | null {
  if (!isInJapan({ latitude, longitude })) return null;
  const row = splitCellIndex(Math.floor(latitude * ROWS_PER_DEGREE));
  const column = splitCellIndex(Math.floor((longitude - ORIGIN_LONGITUDE) * COLUMNS_PER_DEGREE));
  const quadrant = 1 + row.half * 2 + column.half;
  return `${row.square}${column.square}${row.block}${column.block}${quadrant}`;
}
