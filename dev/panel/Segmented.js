export function Segmented({label, options, value, onChange}) {
  return (
    <div role="group" className="segmented" aria-label={label}>
      {options.map(option => (
        <button
          key={option.label}
          type="button"
          aria-pressed={option.value === value}
          onClick={() => onChange(option.value)}>
          {option.label}
        </button>
      ))}
    </div>
  );
}
