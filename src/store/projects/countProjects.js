export async function countProjects(store) {
  const [{projectCount}] = await store.query(
    'SELECT count(*) AS projectCount FROM projects',
  );
  return projectCount;
}
