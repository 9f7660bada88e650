export const GRID_COLUMNS = 4;

/**
 * The photos that a folded grid shows in its cells: the first ones, and those just added at the
 * end. A remainder of a row or less is not worth hiding.
 */
export function foldPhotos<Tile>(photos: Tile[], cells: number, justAdded: number): Tile[] {
  if (photos.length <= cells + GRID_COLUMNS) return photos;
  const newest = Math.min(Math.max(justAdded, 0), cells);
  return [...photos.slice(0, cells - newest), ...photos.slice(photos.length - newest)];
}

/** Rows of four, the last of which may be short. */
export function inRowsOfFour<Tile>(tiles: Tile[]): Tile[][] {
  return Array.from({ length: countRows(tiles) }, (_, row) =>
    tiles.slice(row * GRID_COLUMNS, (row + 1) * GRID_COLUMNS),
  );
}

/** As many rows, but nearly equal, so that each can fill the width: ten make 3, 3 and 4. */
export function inEvenRows<Tile>(tiles: Tile[]): Tile[][] {
  const rows = countRows(tiles);
  const startOf = (row: number): number => Math.floor((row * tiles.length) / rows);
  return Array.from({ length: rows }, (_, row) => tiles.slice(startOf(row), startOf(row + 1)));
}

function countRows(tiles: unknown[]): number {
  return Math.ceil(tiles.length / GRID_COLUMNS);
}
