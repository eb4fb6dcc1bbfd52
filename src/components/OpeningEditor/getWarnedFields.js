/** Returns the fields whose readings cause a warning. Empty fields are not marked. */
export function getWarnedFields({warnings}) {
  return warnings
    .filter(warning => warning.code !== 'incomplete')
    .flatMap(warning => warning.fields);
}
