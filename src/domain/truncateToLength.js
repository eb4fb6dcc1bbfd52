/** Cuts `text` to `maxLength` UTF-16 code units, without splitting a surrogate pair. */
export function truncateToLength(text, maxLength) {
  return text.slice(0, maxLength).replace(/[\uD800-\uDBFF]$/, '');
}
