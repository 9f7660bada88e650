import { assert, oneof, property, string } from "fast-check";
import { pdfFileName } from "@/domain/keepsake";
import { markup } from "@/print/markup";

const anyText = oneof(string(), string({ unit: "binary", minLength: 80, maxLength: 80 }));
const nameOf = (title, isCovered = false) =>
  pdfFileName({ title, isCovered }, new Date("2027-03-10T12:00"));

describe("a PDF's name", () => {
  test.each([
    ["Dad’s shed", "Dad’s shed"],
    ["../Dad: 1954/2027?", "Dad 1954 2027"],
    ["爸爸", "爸爸"],
    ["…", "Keepsake"],
  ])("for the title %s starts with %s", (title, start) => {
    expect(nameOf(title)).toBe(`${start} 2027-03-10 12-00-00.pdf`);
  });

  test("does not give a covered archive's title away", () => {
    expect(nameOf("Leaving Sam", true)).toBe("Keepsake 2027-03-10 12-00-00.pdf");
  });

  test("fits a file system with the widest letters", () => {
    expect(Buffer.byteLength(nameOf("𠮷".repeat(80)))).toBeLessThan(255);
  });

  test("holds nothing that a file system refuses", () => {
    assert(
      property(anyText, (title) => void expect(nameOf(title)).toMatch(/^[^./\\:*?"<>|%#]+\.pdf$/)),
    );
  });
});

describe("text in markup", () => {
  test("opens no tag and ends no attribute", () => {
    assert(property(anyText, (text) => void expect(markup`${text}`.html).not.toMatch(/[<>"']/)));
  });

  test("reads as it was typed", () => {
    const read = (html) => html.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));

    assert(
      property(anyText, (text) => void expect(read(markup`${text}`.html)).toBe(text)),
      {
        examples: [["&#60;"]],
      },
    );
  });
});
