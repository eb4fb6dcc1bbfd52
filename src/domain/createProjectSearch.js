const COMBINING_MARKS = /[\u0300-\u036f]/g;

// Unicode does not decompose these letters into a base letter and a mark.
const BASE_LETTERS = {
  ł: 'l',
  ß: 'ss',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  // iOS types a curly apostrophe, and other keyboards a straight one.
  '’': "'",
};
const SPECIAL_LETTERS = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);

function normalizeText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(SPECIAL_LETTERS, letter => BASE_LETTERS[letter]);
}

/**
 * Returns a function from a query to those of `projects` whose name or client
 * contains each of its words, ignoring case and diacritics. The projects are
 * normalized once, at the first search, and not on each keystroke.
 */
export function createProjectSearch(projects) {
  let searchTexts = null;

  return function searchProjects(query) {
    const words = normalizeText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) {
      return projects;
    }
    searchTexts ??= projects.map(({name, client}) =>
      normalizeText(`${name} ${client ?? ''}`),
    );
    return projects.filter((project, index) =>
      words.every(word => searchTexts[index].includes(word)),
    );
  };
}
