import { readSearchIndex } from "@/db/search/searchIndex";
import { searchJournal } from "@/db/search/searchJournal";

export const search = (services, typed, request = {}) =>
  services.db.read(async (tx) =>
    searchJournal(tx, await readSearchIndex(tx), { typed, ...request }),
  );

/** An excerpt as text, with each match in brackets. */
export const marked = (excerpt) =>
  excerpt.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join("");

/** Every hit that shows, with its source and its excerpt as text. */
export async function hitsFor(services, typed, request) {
  const { sections } = await search(services, typed, request);
  return sections.flatMap(({ source, hits }) =>
    hits.map((hit) => ({ ...hit, source, excerpt: marked(hit.excerpt) })),
  );
}
