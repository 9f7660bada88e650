import { array, assert, constantFrom, nat, property } from "fast-check";
import { foldPhotos, inEvenRows, inRowsOfFour } from "@/domain/photoGrid";
import { coverBoxHeight, fitInside } from "@/domain/photos";
import { inPages } from "@/print/photoLayout";

const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
const lengthsOf = (rows) => rows.map((row) => row.length);
const someTiles = nat(200).map(upTo);

describe("the grid", () => {
  test("shows an eighth photo, and does not hide it behind a button", () => {
    expect(foldPhotos(upTo(8), 7, 0)).toEqual(upTo(8));
  });

  test("grows by a row to show two photos just added, and keeps the first ones", () => {
    expect(foldPhotos(upTo(30), 7, 2)).toEqual([...upTo(9), 29, 30]);
  });

  test("grows by ten rows at most", () => {
    expect(foldPhotos(upTo(300), 7, 300)).toHaveLength(47);
  });

  test("shows all photos, or fills every row with different ones", () => {
    assert(
      property(someTiles, nat(300), (tiles, justAdded) => {
        const { size } = new Set(foldPhotos(tiles, 8, justAdded));

        expect(size === tiles.length || size % 4 === 0).toBe(true);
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
    assert(property(someTiles, (tiles) => void expect(inRows(tiles).flat()).toEqual(tiles)));
  });
});

describe("on paper", () => {
  const wide = { width: 400, height: 300, caption: "" };
  const upright = { width: 300, height: 400, caption: "" };
  const withStory = { ...upright, caption: "x".repeat(81) };
  const rowsOfPages = (photos) => inPages(photos).map(lengthsOf);

  test("the first row has a page with the heading, and later pages have two", () => {
    expect(rowsOfPages([wide, wide, wide, wide])).toEqual([[1], [1, 1], [1]]);
  });

  test("only two upright neighbours share a row", () => {
    const photos = [upright, wide, wide, upright, upright, upright];

    expect(rowsOfPages(photos).flat()).toEqual([1, 1, 1, 2, 1]);
  });

  test("a photo with a long caption has a page to itself", () => {
    expect(rowsOfPages([wide, upright, withStory, upright])).toEqual([[1], [1], [1], [1]]);
  });

  test("every photo keeps its place", () => {
    assert(
      property(array(constantFrom(wide, upright, withStory)), (shapes) => {
        const photos = shapes.map((shape, id) => ({ ...shape, id }));

        expect(inPages(photos).flat(2)).toEqual(photos);
      }),
    );
  });

  test.each([
    [wide, { width: 200, height: 150 }],
    [upright, { width: 150, height: 200 }],
  ])("%j lies whole in a square", (photo, size) => {
    expect(fitInside(photo, { width: 200, height: 200 })).toEqual(size);
  });
});

describe("in a frame twice as wide as it is high, a cover", () => {
  test("that is three frames high loses a fifth of the other two from its top", () => {
    const cutFromTop = (3 - coverBoxHeight({ width: 1000, height: 1500 }, 2)) / 2;

    expect(cutFromTop).toBeCloseTo(0.4);
  });

  test("that is a panorama keeps its whole height", () => {
    expect(coverBoxHeight({ width: 3000, height: 700 }, 2)).toBe(1);
  });
});
