.date-picker {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 5.4fr) minmax(0, 3.8fr);
  gap: 24px 8px;

  span {
    display: block;
    margin: 0 4px 6px;
    color: var(--muted-text);
    font: 14px var(--regular-font);
    text-transform: capitalize;
  }

  select {
    width: 100%;
    height: 56px;
    padding-inline: 12px 22px;
    border: 1px solid var(--border);
    border-radius: 12px;
    appearance: none;
    background: white url('./chevron.svg') no-repeat right 10px center / 11px;
    color: var(--text);
    font: 16px var(--regular-font);
    outline-color: var(--rose);
    cursor: pointer;
  }

  [dir='rtl'] & select {
    background-position: left 10px center;
  }

  button {
    grid-column: 1 / -1;
    height: 56px;
    border: 0;
    border-radius: 16px;
    background: var(--deep-rose);
    color: white;
    font: 17px var(--bold-font);
    cursor: pointer;
  }

  button:active,
  button:disabled {
    opacity: 0.5;
  }
}
