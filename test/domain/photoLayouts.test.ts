import fc from "fast-check";
import { foldPhotos, inEvenRows, inRowsOfFour } from "@/domain/photoGrid";
import { fitInside, pairUpright } from "@/print/photoLayout";

const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
const lengthsOf = (rows) => rows.map((row) => row.length);
const someTiles = fc.nat(200).map(upTo);

describe("the grid", () => {
  test("shows an eighth photo, and does not hide it behind a button", () => {
    expect(foldPhotos(upTo(8), 7, 0)).toEqual(upTo(8));
  });

  test("keeps the photos just added in view when it is folded", () => {
    expect(foldPhotos(upTo(30), 7, 2)).toEqual([1, 2, 3, 4, 5, 29, 30]);
  });

  test("shows all photos, or fills every cell with a different one", () => {
    fc.assert(
      fc.property(someTiles, fc.nat(300), (tiles, justAdded) => {
        const shown = foldPhotos(tiles, 8, justAdded);

        expect(new Set(shown).size).toBe(tiles.length > 12 ? 8 : tiles.length);
      }),
    );
  });

  test.each([
    [5, [2, 3]],
    [8, [4, 4]],
    [10, [3, 3, 4]],
  ])("spreads %i photos as %j", (count, lengths) => {
    expect(lengthsOf(inEvenRows(upTo(count)))).toEqual(lengths);
  });

  test.each([inEvenRows, inRowsOfFour])("keeps every photo in order: %p", (inRows) => {
    fc.assert(fc.property(someTiles, (tiles) => void expect(inRows(tiles).flat()).toEqual(tiles)));
  });
});

describe("on paper", () => {
  const wide = { width: 400, height: 300 };
  const upright = { width: 300, height: 400 };

  test("only two upright neighbours share a row", () => {
    const rows = pairUpright([upright, wide, wide, upright, upright, upright]);

    expect(lengthsOf(rows)).toEqual([1, 1, 1, 2, 1]);
  });

  test.each([
    [wide, { width: 200, height: 150 }],
    [upright, { width: 150, height: 200 }],
  ])("%j lies whole in a square", (photo, size) => {
    expect(fitInside(photo, { width: 200, height: 200 })).toEqual(size);
  });
});
