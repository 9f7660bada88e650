import * as fc from "fast-check";
import { checked } from "@/domain/failures";
import { phoneSchema, reachUrl } from "@/domain/phoneNumbers";

test.each([
  ["+44 20 7946 0123", "tel:+442079460123"],
  ["(212) 555-0142", "tel:2125550142"],
  ["+44 (0)20 7946 0123", "tel:+442079460123"],
  ["\u202A+1 212\u2011555\u20110142\u202C", "tel:+12125550142"],
  ["0044 (0)20 7946 0123", "tel:00442079460123"],
  ["(0)20 7946 0123", "tel:02079460123"],
  ["＋８１（３）５５５５ー０１４２", "tel:+81355550142"],
  ["۰۲۱ ۵۵۵ ۰۱۴۲", "tel:0215550142"],
])("%s is dialled as %s", (typed, url) => {
  expect(reachUrl("call", checked(phoneSchema, typed))).toBe(url);
});

test("a message goes to the same digits", () => {
  expect(reachUrl("message", "01632 960204")).toBe("sms:01632960204");
});

test.each(["ask Noor", "555 0142 ext. 12", "12", "555+0142", "555 0142, 555 0143"])(
  "%s is refused with the cause",
  (typed) => {
    expect(() => checked(phoneSchema, typed)).toThrow("Enter the number in digits");
  },
);

test("an address holds nothing but digits and a leading plus", () => {
  fc.assert(
    fc.property(fc.string(), (typed) => {
      expect(reachUrl("call", typed)).toMatch(/^tel:\+?\d*$/);
    }),
    { seed: 1 },
  );
});
