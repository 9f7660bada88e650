import type { SampleContact } from "./people";

export const GATHERINGS: { names: string[]; contact: SampleContact }[] = [
  {
    names: ["Grandma Rose", "Dad", "Mum", "Daniel"],
    contact: [250, "visit", 5, "Grandma’s birthday. She blew out the candles in three goes."],
  },
  {
    names: ["Maya", "Amara Okafor", "Lena Fischer", "Jonas Berg"],
    contact: [168, "visit", 5, "The picnic that it rained on. We stayed anyway."],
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
