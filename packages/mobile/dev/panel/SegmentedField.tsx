// A labelled choice between a few values.

interface SegmentedFieldProps<Value extends string> {
  label: string;
  /** The label of each value. */
  options: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedFieldProps<Value>) {
  return (
    <div className="field" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="segments">
        {(Object.keys(options) as Value[]).map(option => (
          <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
            {options[option]}
          </button>
        ))}
      </div>
    </div>
  );
}
