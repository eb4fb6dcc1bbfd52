const LIST_NAMES = ['changes', 'statements', 'addedFiles', 'removedFiles'];

/** Returns one change set with the contents of `changeSets`, in order. */
export function mergeChangeSets(changeSets) {
  return Object.fromEntries(
    LIST_NAMES.map(name => [
      name,
      changeSets.flatMap(changeSet => changeSet[name] ?? []),
    ]),
  );
}
