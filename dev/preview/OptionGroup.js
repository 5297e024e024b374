import isEqual from 'lodash/isEqual';

/** A row of radio buttons; `options` are `[label, value]` pairs. */
export function OptionGroup({label, options, value, onChange}) {
  return (
    <div className="option-row" role="radiogroup" aria-label={label}>
      <span>{label}</span>
      <div className="options">
        {options.map(([optionLabel, optionValue]) => (
          <label key={optionLabel}>
            <input
              type="radio"
              name={label}
              checked={isEqual(optionValue, value)}
              onChange={() => onChange(optionValue)}
            />
            {optionLabel}
          </label>
        ))}
      </div>
    </div>
  );
}
