export function Toggle({label, isChecked, onChange}) {
  return (
    <button
      type="button"
      role="switch"
      className="toggle"
      aria-checked={isChecked}
      onClick={() => onChange(!isChecked)}>
      {label}
    </button>
  );
}
