.panel {
  padding: 20px 16px;
  overflow-y: auto;
  scrollbar-width: thin;

  header {
    display: flex;
    align-items: center;
    gap: 8px;
  }

  header img {
    width: 32px;
  }

  h1 {
    flex: 1;
    font: 22px var(--bold-font);
  }

  h2 {
    margin: 16px 4px 6px;
    color: var(--muted-text);
    font: 11px var(--bold-font);
    letter-spacing: 0.1em;
    text-transform: uppercase;
  }

  strong {
    font-family: var(--bold-font);
  }

  small {
    color: var(--muted-text);
    font-size: 12px;
  }

  code {
    display: inline-block;
    margin-top: 3px;
    padding: 1px 6px;
    border-radius: 6px;
    background: #f5f3f6;
    font: inherit;
    user-select: all;
  }

  select,
  [type='search'] {
    height: 36px;
    padding: 0 8px;
    border: 1px solid var(--border);
    border-radius: 12px;
    background: white;
    font-size: 13px;
  }

  [type='search'] {
    margin: 6px 0 2px;
    padding: 0 12px;
  }

  [role='alert'] {
    color: #dc2626;
  }
}

.card {
  overflow: hidden;
  border-radius: 20px;
  background: white;
  box-shadow: 0 2px 12px rgb(70 20 60 / 6%);
}

.row {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 10px 16px;
  border-bottom: 1px solid var(--hairline);
  text-align: start;
  outline-offset: -2px;
}

button.row:hover {
  background: var(--tint);
}

.row-text {
  display: grid;
  flex: 1;
  overflow-wrap: anywhere;
}

.row-actions {
  display: grid;
  gap: 4px;
}

.scroll-list {
  max-height: 176px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.action {
  padding: 7px 14px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--deep-rose);
  font: 13px var(--bold-font);
  text-decoration: none;

  &:hover {
    background: var(--deep-rose);
    color: white;
  }

  &:disabled {
    opacity: 0.5;
  }
}

.switch {
  display: flex;
  align-items: center;
  gap: 6px;
  font-size: 13px;
  cursor: pointer;

  input {
    width: 38px;
    height: 22px;
    border-radius: 11px;
    appearance: none;
    background: radial-gradient(circle, white 8px, transparent 9px) left / 22px no-repeat #c5c2cb;
    transition: background 0.15s;
    cursor: inherit;
  }

  input:checked {
    background-color: var(--rose);
    background-position: right;
  }
}

.panel:has(.email) {
  visibility: hidden;
}

.email {
  visibility: visible;
  position: fixed;
  z-index: 1;
  inset-block: 16px;
  display: grid;
  grid-template-rows: auto 1fr;
  width: min(380px, 100vw - 32px);
  box-shadow: 0 12px 48px rgb(70 20 60 / 25%);
}
