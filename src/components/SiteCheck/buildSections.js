import {findProjectHints} from 'domain/findHints';

function buildSection(key, openings, findingsPerOpening) {
  const data = openings
    .map((opening, index) => ({
      key: opening.id,
      opening,
      findings: findingsPerOpening[index],
    }))
    .filter(({findings}) => findings.length > 0);
  const findingCount = data.reduce(
    (sum, item) => sum + item.findings.length,
    0,
  );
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
