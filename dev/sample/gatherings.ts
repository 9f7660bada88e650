import type { SampleContact } from "./people";

export const GATHERINGS: { names: string[]; contact: SampleContact }[] = [
  {
    names: ["Dad", "Daniel", "Aunt Noor"],
    contact: [
      268,
      "call",
      4,
      "Three squares on a screen, and Dad’s was mostly ceiling. We settled on Whitby for the summer.",
    ],
  },
  {
    names: ["Grandma Rose", "Dad", "Mum", "Daniel"],
    contact: [250, "visit", 5, "Grandma’s birthday. She blew out the candles in three goes."],
  },
  {
    names: ["Lena Fischer", "Maya"],
    contact: [
      226,
      "visit",
      4,
      "The café in Neukölln with the crème brûlée. Lena has signed for the studio and is terrified. Maya said “Lisbon” out loud for the first time.",
    ],
  },
  {
    names: ["Sam", "Professor Adeyemi"],
    contact: [
      181,
      "visit",
      5,
      "She is back from Kyoto, and wrote 京都の桜を一緒に見たい on a napkin for Sam to learn.",
    ],
  },
  {
    names: ["Maya", "Amara Okafor", "Lena Fischer", "Jonas Berg"],
    contact: [168, "visit", 5, "The picnic that it rained on. We stayed anyway."],
  },
  {
    names: ["Amara Okafor", "Sam"],
    contact: [
      124,
      "visit",
      4,
      "Pub quiz. Last but one, and only because Sam knew the rivers of Portugal. At the bus stop Amara said that her mother needs hip surgery this winter, and that she hasn’t told her brothers how worried she is.",
    ],
  },
  {
    names: ["Dad", "Mum", "Daniel", "Aunt Noor", "Sam"],
    contact: [84, "visit", 5, "All six of us round one table. Nobody looked at a phone."],
  },
  {
    names: ["Dad", "Mum"],
    contact: [15, "visit", 5, "We went through the photo boxes, and named almost everyone."],
  },
];
