import './DatePicker.css';
import { useState } from 'react';

function parseDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return { year, month, day };
}

function listRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function DateField({ name, locale, value, options, formatOption, onChange }) {
  return (
    <label>
      <span>{new Intl.DisplayNames(locale, { type: 'dateTimeField' }).of(name)}</span>
      <select
        name={name}
        data-testid={`date-${name}`}
        value={value}
        onChange={event => onChange(Number(event.target.value))}
      >
        {options.map(option => (
          <option key={option} value={option}>
            {formatOption(option)}
          </option>
        ))}
      </select>
    </label>
  );
}

// The enclosing sheet handles dismissal, so `onDismiss` is unused.
export function DatePicker({
  value,
  initialValue,
  minimum,
  maximum,
  locale,
  label,
  confirmLabel,
  onConfirm,
}) {
  const [selection, setSelection] = useState(() => parseDate(value ?? initialValue));
  const { year, month, day } = selection;
  const dayCount = new Date(Date.UTC(year, month, 0)).getUTCDate();
  const date = new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
  const isValid = day <= dayCount && date >= minimum && date <= maximum;

  const formatNumber = new Intl.NumberFormat(locale, { useGrouping: false }).format;
  const monthFormat = new Intl.DateTimeFormat(locale, { month: 'long', calendar: 'gregory' });
  const formatMonth = monthNumber => monthFormat.format(new Date(year, monthNumber - 1));
  const years = listRange(parseDate(minimum).year, parseDate(maximum).year).reverse();
  const fields = [
    // All 31 days are listed, because the day is chosen before the month.
    { name: 'day', value: day, options: listRange(1, 31), formatOption: formatNumber },
    { name: 'month', value: month, options: listRange(1, 12), formatOption: formatMonth },
    { name: 'year', value: year, options: years, formatOption: formatNumber },
  ];

  return (
    <div className="date-picker" role="group" aria-label={label}>
      {fields.map(field => (
        <DateField
          key={field.name}
          {...field}
          locale={locale}
          onChange={option => setSelection({ ...selection, [field.name]: option })}
        />
      ))}
      <button
        type="button"
        data-testid="date-confirm"
        disabled={!isValid}
        onClick={() => onConfirm(date)}
      >
        {confirmLabel}
      </button>
    </div>
  );
}
