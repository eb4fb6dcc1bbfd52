export function Section({title, hint, children}) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {hint && <p>{hint}</p>}
      {children}
    </section>
  );
}
