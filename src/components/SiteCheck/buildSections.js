import {findProjectHints} from 'domain/findHints';

// Nearly every opening can have these, and they would bury a wrong reading.
const ROUTINE_HINT_CODES = ['noPhoto', 'noDiagonals'];

const isRoutine = ({findings}) =>
  findings.every(({code}) => ROUTINE_HINT_CODES.includes(code));

function buildSection(key, openings, findingsPerOpening) {
  const items = openings
    .map((opening, index) => ({
      key: opening.id,
      opening,
      findings: findingsPerOpening[index],
    }))
    .filter(({findings}) => findings.length > 0);
  const findingCount = items.reduce(
    (sum, item) => sum + item.findings.length,
    0,
  );
  const data = [
    ...items.filter(item => !isRoutine(item)),
    ...items.filter(isRoutine),
  ];
  return {key, data, findingCount};
}

/**
 * Returns the sections 'warnings' and 'hints', without an empty one. A finding
 * is a warning or a hint, and each item holds those of one opening.
 */
export function buildSections(project, openings) {
  const warnings = openings.map(opening => opening.evaluation.warnings);
  return [
    buildSection('warnings', openings, warnings),
    buildSection('hints', openings, findProjectHints(openings, project)),
  ].filter(section => section.data.length > 0);
}
