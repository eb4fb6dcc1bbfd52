import {createProjectSearch} from 'domain/createProjectSearch';

const projects = [
  {name: 'Łódź 4B', client: null},
  {name: 'MÜLLER', client: null},
  {name: 'Hauptstraße 7', client: 'Søren Bau'},
  {name: 'Orchard House', client: "O'Brien Lettings"},
];

function findNames(query) {
  return createProjectSearch(projects)(query).map(project => project.name);
}

test.each([
  ['łódź', 'Łódź 4B'],
  ['lodz', 'Łódź 4B'],
  ['muller', 'MÜLLER'],
  ['MU\u0308LLER', 'MÜLLER'],
  ['strasse', 'Hauptstraße 7'],
  ['STRAẞE', 'Hauptstraße 7'],
])('%s finds %s', (query, expectedName) => {
  expect(findNames(query)).toEqual([expectedName]);
});

test.each(['%', '_', '.*', 'null'])('%s matches nothing', query => {
  expect(findNames(query)).toEqual([]);
});

test('matches the client', () => {
  expect(findNames('soren')).toEqual(['Hauptstraße 7']);
});

test('matches words from the name and the client in any order', () => {
  expect(findNames('lettings orchard')).toEqual(['Orchard House']);
});

test('requires every word to match', () => {
  expect(findNames('orchard bau')).toEqual([]);
});

test('treats a curly apostrophe as a straight one', () => {
  expect(findNames('o’brien')).toEqual(['Orchard House']);
});

test('returns every project for a blank query', () => {
  expect(findNames('  ')).toHaveLength(projects.length);
});
