export const GRID_COLUMNS = 4;
/** The most by which a grid grows at once. */
export const CELLS_PER_STEP = 10 * GRID_COLUMNS;

/**
 * The photos that a folded grid shows: the first ones in its cells, and those just added in extra
 * rows. A remainder of a row or less is not worth hiding.
 */
export function foldPhotos<Tile>(photos: Tile[], cells: number, justAdded: number): Tile[] {
  const newest = Math.min(justAdded, CELLS_PER_STEP);
  const room = cells + countRows(newest) * GRID_COLUMNS;
  if (photos.length <= room + GRID_COLUMNS) return photos;
  return [...photos.slice(0, room - newest), ...photos.slice(photos.length - newest)];
}

/** Rows of four, the last of which may be short. */
export function inRowsOfFour<Tile>(tiles: Tile[]): Tile[][] {
  return Array.from({ length: countRows(tiles.length) }, (_, row) =>
    tiles.slice(row * GRID_COLUMNS, (row + 1) * GRID_COLUMNS),
  );
}

/** As many rows, but nearly equal, so that each can fill the width: ten make 3, 3 and 4. */
export function inEvenRows<Tile>(tiles: Tile[]): Tile[][] {
  const rows = countRows(tiles.length);
  const startOf = (row: number): number => Math.floor((row * tiles.length) / rows);
  return Array.from({ length: rows }, (_, row) => tiles.slice(startOf(row), startOf(row + 1)));
}

function countRows(tiles: number): number {
  return Math.ceil(tiles / GRID_COLUMNS);
}
