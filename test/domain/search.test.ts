import { array, assert, constantFrom, property, string } from "fast-check";
import { findKeys, KEY_END, TEXT_END } from "@/domain/search/corpus";
import { excerptOf, FIELD_END } from "@/domain/search/excerpt";
import { fold, wordsOf } from "@/domain/search/fold";
import { marked } from "../support/search";

const excerpt = (text, typed) => excerptOf(text, wordsOf(typed));

test.each([
  ["creme", "The Crème brûlée", "The [Crème] brûlée"],
  ["CAFÉ", "the cafe", "the [cafe]"],
  ["strasse", "Die Straße hinauf", "Die [Straße] hinauf"],
  ["lodz", "Train to Łódź", "Train to [Łódź]"],
  ["istanbul", "In İstanbul", "In [İstanbul]"],
  ["οδος", "Η ΟΔΌΣ", "Η [ΟΔΌΣ]"],
  ["mum's", "At Mum’s", "At [Mum’s]"],
  ["手术", "她妈妈的手术在二月", "她妈妈的[手术]在二月"],
  ["ｶﾞｲﾄﾞ", "京都のガイドさん", "京都の[ガイド]さん"],
  ["مرحبا", "قال مَرْحَبًا", "قال [مَرْحَبًا]"],
  ["surgery mother", "Well… her mother’s surgery", "Well… her [mother]’s [surgery]"],
  ["\u200Esurgery\u00A0", "Her sur\u00ADgery", "Her [sur\u00ADgery]"],
  ["桜　京都", "京都の桜", "[京都]の[桜]"],
  ["gard arden", "A garden", "A [gard][en]"],
])("%s is found in %s", (typed, text, shown) => {
  expect(marked(excerpt(text, typed))).toBe(shown);
});

test.each([
  ["か", "がっこう"],
  ["하", "한국"],
  ["garden train", "The garden"],
])("%s is not found in %s", (typed, text) => {
  expect(excerpt(text, typed)).toBeNull();
});

test("of several fields, only the first that holds each word is shown", () => {
  const text = ["Born in Cork", "Married", "Our garden", "Her garden"].join(FIELD_END);

  expect(marked(excerpt(text, "garden cork"))).toBe("Born in [Cork] · Our [garden]");
});

test("a long text is cut between words on both sides of the match", () => {
  const text = `${"before ".repeat(500)}surgery\n\n${"afterwards ".repeat(500)}`;

  expect(marked(excerpt(text, "surgery"))).toBe(
    `…${"before ".repeat(4)}[surgery]${" afterwards".repeat(7)}…`,
  );
});

test("whatever surrounds a word, the excerpt marks it and splits no character", () => {
  const filler = string({ unit: constantFrom(..."aß…é 😀𠮷ﬁ한İ"), maxLength: 120, size: "max" });

  assert(
    property(filler, filler, (before, after) => {
      const shown = marked(excerpt(`${before}Zoë${after}`, "zoe"));
      expect(shown).toContain("[Zoë]");
      expect(shown.isWellFormed()).toBe(true);
    }),
    { seed: 1 },
  );
});

test("scanning a corpus finds what looking at each text finds, and never matches a key", () => {
  const text = string({ unit: constantFrom(..."aÁb1 ß%") });

  assert(
    property(array(text, { minLength: 12 }), text, (texts, typed) => {
      const words = wordsOf(`${typed.slice(0, 3)} 1`);
      const corpus = fold(texts.map((one, key) => key + KEY_END + one + TEXT_END).join(""));
      const expected = [...texts.keys()].filter((key) =>
        words.every((word) => fold(texts[key]).includes(word)),
      );
      expect(findKeys(corpus, { words, accepts: () => true }, Infinity)).toEqual(expected);
    }),
    { seed: 1 },
  );
});

test.each([
  ["Søren’s sœur Æsa", "soren's soeur aesa"],
  ["Đorđe and Işıl", "dorde and isil"],
  ["ΟΔΟΣ", "οδοσ"],
  ["‘a’ “b”", `'a' "b"`],
])("%s can be found from a plain keyboard, as %s", (written, typed) => {
  expect(fold(written)).toBe(typed);
});

test("an excerpt that is all match has no empty parts", () => {
  expect(excerpt("Lisbon", "lisbon")).toEqual([{ text: "Lisbon", isMatch: true }]);
});
