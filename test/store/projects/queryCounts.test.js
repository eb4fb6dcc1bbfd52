import {reorderOpenings} from 'store/openingOrders/commands';
import {
  countOpeningsWithWarnings,
  getProjectOverview,
} from 'store/projects/contents';
import {listProjects} from 'store/projects/queries';
import {seedProjects} from '../../../dev/samples/seedProjects';
import {createTestStore} from '../../support/createTestStore';
import {SQUARE_OPENING} from '../../support/measuredOpenings';

const OPENING = {
  ...SQUARE_OPENING,
  windowSet: {elements: [{width: 800, height: 1400}]},
};

/** Counts the statements of `operation` with `rowCount` projects of `rowCount` openings. */
async function countStatements(rowCount, operation) {
  const {store, services} = await createTestStore();
  const project = {name: 'Flat', openings: Array(rowCount).fill(OPENING)};
  const projects = await seedProjects(services, Array(rowCount).fill(project));
  const query = jest.spyOn(services.database, 'query');
  const executeBatch = jest.spyOn(services.database, 'executeBatch');

  await operation(store, projects);

  const writes = executeBatch.mock.calls.flatMap(([statements]) => statements);
  return query.mock.calls.length + writes.length;
}

const OPERATIONS = {
  listProjects: store => listProjects(store),
  countOpeningsWithWarnings: (store, projects) =>
    countOpeningsWithWarnings(
      store,
      projects.map(({projectId}) => projectId),
    ),
  getProjectOverview: (store, [{projectId}]) =>
    getProjectOverview(store, projectId),
  reorderOpenings: (store, [{projectId, openingIds}]) =>
    reorderOpenings(store, projectId, openingIds.reverse()),
};

test.each(Object.entries(OPERATIONS))(
  'the statement count of %s does not grow with the rows',
  async (name, operation) => {
    const expectedCount = await countStatements(2, operation);

    expect(expectedCount).toBeGreaterThan(0);
    expect(await countStatements(12, operation)).toBe(expectedCount);
  },
);
