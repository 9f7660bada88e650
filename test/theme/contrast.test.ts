import { darkColors, lightColors } from "@/theme/colors";

function channelsOf(color) {
  if (!color.startsWith("#")) return color.match(/[\d.]+/g).map(Number);
  return [...color.match(/\w\w/g).map((pair) => parseInt(pair, 16)), 1];
}

/** The colour that is seen when these are laid over one another, lowest first. */
function blend(layers) {
  return layers
    .map(channelsOf)
    .reduce((below, above) =>
      [0, 1, 2].map((at) => above[at] * above[3] + below[at] * (1 - above[3])),
    );
}

function luminance(layers) {
  const [red, green, blue] = blend(layers).map((value) =>
    value <= 10.31 ? value / 3294.6 : (value / 269.025 + 0.0521) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(text, ground) {
  const [darker, lighter] = [luminance([text]), luminance(ground)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("in the %s theme", (_theme, colors) => {
  const washes = ["base", "washPeach", "washRose", "washLilac", "washSage"];

  test.each([
    ["caption", []],
    ["caption", ["card"]],
    ["secondary", ["well"]],
    ["secondary", ["card", "well"]],
    ["secondary", ["bar"]],
    ["text", ["selected"]],
    ["danger", []],
    ["danger", ["card", "card"]],
    ["onAction", ["action"]],
    ["onTheatre", ["theatre", "theatreButton"]],
  ])("%s text on %j keeps 4.5:1 over every part of the wash", (text, layers) => {
    const ratios = washes.map((wash) =>
      contrast(
        colors[text],
        [wash, ...layers].map((name) => colors[name]),
      ),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});
