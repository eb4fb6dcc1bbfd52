import escapeHtml from 'escape-html';

class Markup {
  constructor(source) {
    this.source = source;
  }
}

/** Marks `source` as HTML that needs no escaping. Never pass the user's text. */
export const trustMarkup = source => new Markup(source);

function toSource(value) {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(toSource).join('');
  }
  const isAbsent = value === null || value === undefined || value === false;
  return isAbsent ? '' : escapeHtml(value);
}

/**
 * A template tag that escapes every value except other markup, since the print
 * engines run scripts. Arrays are concatenated; null and false are left out.
 */
export function html(strings, ...values) {
  return trustMarkup(
    strings.reduce(
      (source, string, index) => source + toSource(values[index - 1]) + string,
    ),
  );
}

export function joinMarkup(items, separator) {
  return trustMarkup(items.map(toSource).join(toSource(separator)));
}

/** Keeps the line breaks of `text`. */
export function renderLines(text) {
  return text && joinMarkup(text.split('\n'), html`<br />`);
}
