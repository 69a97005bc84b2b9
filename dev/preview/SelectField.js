/** A labelled select; `labels` maps each value to its text. */
export function SelectField({ label, labels, value, onChange }) {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value)}>
        {Object.entries(labels).map(([optionValue, text]) => (
          <option key={optionValue} value={optionValue}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}
