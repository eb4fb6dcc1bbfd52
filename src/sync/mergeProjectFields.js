import {createNameBasedId} from 'domain/createNameBasedId';
import {SIZE_RULE_FIELDS} from 'domain/sizeRules';
import {markPending} from './versionOrder';

// A share or a status change also rewrites the project's record. Each group has
// its own edit time, so that such a write does not revert an unseen edit.
const FIELDS_BY_TIME_FIELD = {
  detailsEditedAt: ['name', 'client', 'site', 'notes', 'units'],
  sizeRulesEditedAt: ['context', ...SIZE_RULE_FIELDS],
};

function listLaterFields(data, otherData) {
  return Object.entries(FIELDS_BY_TIME_FIELD)
    .filter(([timeField]) => data[timeField] > (otherData[timeField] ?? 0))
    .flatMap(([timeField, fields]) => [timeField, ...fields]);
}

// It depends on the two versions alone, so every device creates the same one.
function createMergedVersion(winner, loser) {
  const stamps = [winner, loser].map(({deviceId, updatedAt}) => [
    deviceId,
    updatedAt,
  ]);
  const basedOn = {};
  for (const [deviceId, time] of [
    ...Object.entries(winner.basedOn),
    ...Object.entries(loser.basedOn),
    ...stamps,
  ]) {
    basedOn[deviceId] = Math.max(time, basedOn[deviceId] ?? 0);
  }
  return {
    generation: winner.generation,
    updatedAt: winner.updatedAt + 1,
    deviceId: createNameBasedId(stamps.join('/')),
    basedOn,
  };
}

/**
 * Returns, for each pair of project records, the change that gives `winner` the
 * groups of fields that `loser` edited later, if there are any.
 */
export function mergeProjectFields(pairs) {
  const projectPairs = pairs.filter(
    ({winner, loser}) =>
      winner.type === 'project' &&
      winner.version.generation === loser.version.generation,
  );
  const changes = [];
  for (const {winner, loser} of projectPairs) {
    const fields = listLaterFields(loser.data, winner.data);
    if (fields.length > 0) {
      const entries = fields.map(field => [field, loser.data[field]]);
      const data = {...winner.data, ...Object.fromEntries(entries)};
      const version = createMergedVersion(winner.version, loser.version);
      changes.push(markPending({...winner, data, version}));
    }
  }
  return changes;
}
