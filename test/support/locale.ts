// Tests expect American dates and numbers, whatever the locale of the machine that runs them.
for (const name of ["Collator", "DateTimeFormat", "NumberFormat"]) {
  const Formatter = Intl[name];
  Intl[name] = function (locale = "en-US", options) {
    return new Formatter(locale, options);
  };
}
