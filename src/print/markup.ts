/** HTML that is ready to be placed in a page. */
export interface Markup {
  html: string;
}

type Content = string | number | Markup | false | Content[];

/** A template of HTML in which every string stays text. */
export function markup(template: TemplateStringsArray, ...contents: Content[]): Markup {
  return { html: template.map((piece, index) => piece + htmlOf(contents[index] ?? "")).join("") };
}

function htmlOf(content: Content): string {
  if (content === false) return "";
  if (Array.isArray(content)) return content.map(htmlOf).join("");
  if (typeof content === "object") return content.html;
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
