/* The moderators' console: frame and controls. Builds on the tokens in site.css. */

:root {
  --hairline: #f0f0f0;
  --success: #19703f;
  --success-tint: #e4f5eb;
  --warning: #b45309;
  --warning-tint: #fff8f0;
  --plum-tint: #f6edf7;
}
body {
  font-size: 16px;
  line-height: 1.5;
}
strong {
  color: var(--text);
}
:focus-visible {
  outline: 2px solid var(--plum);
  outline-offset: 2px;
}
.card {
  margin-bottom: 40px;
}
.toolbar {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 32px;
  align-items: center;
  padding: 16px max(16px, 50% - 580px);
  background: url('lattice.svg'), linear-gradient(120deg, var(--deep-rose), var(--plum));
  color: var(--surface);
  & nav,
  & form {
    display: flex;
    gap: 4px;
    align-items: center;
    white-space: nowrap;
  }
  & nav {
    flex-wrap: wrap;
  }
  & form {
    margin-left: auto;
    font-size: 14px;
  }
  & a,
  & button {
    min-height: 44px;
    padding: 10px 16px;
    border: 0;
    border-radius: 22px;
    background: none;
    color: inherit;
    font: inherit;
    font-weight: 700;
    text-decoration: none;
    outline-color: var(--surface);
    cursor: pointer;
  }
  & :is(a, button):hover {
    background: rgb(0 0 0 / 16%);
  }
  & a[aria-current='page'] {
    background: var(--surface);
    color: var(--deep-rose);
  }
}
.wordmark {
  display: flex;
  gap: 8px;
  align-items: center;
  font-size: 24px;
  font-weight: 700;
  & .mark {
    width: 30px;
    height: 30px;
  }
  & small {
    font-size: 14px;
    font-weight: 400;
  }
}
.count {
  padding: 2px 8px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--deep-rose);
  font-size: 13px;
}
.workspace {
  display: grid;
  gap: 20px;
  width: min(100% - 32px, 1160px);
  margin: 28px auto 56px;
  & :is(h1, h2, h3, p, dl, dd, ul, ol, .button) {
    margin: 0;
  }
}
.heading {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
}
.notice {
  padding: 12px 20px;
  border-radius: 16px;
  font-weight: 700;
}
.button {
  padding: 12px;
  &:hover {
    filter: brightness(0.96);
  }
  &:active {
    filter: brightness(0.9);
  }
  &.compact {
    flex: none;
    width: auto;
    padding: 10px 20px;
    border-radius: 12px;
  }
  &.neutral {
    background: var(--hairline);
    color: var(--text);
  }
}
select,
.search input {
  width: 100%;
  height: 44px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
}
.search {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: end;
  & > :is(label, input) {
    flex: 1 1 160px;
    width: auto;
  }
}
.tabs {
  display: flex;
  padding: 4px;
  border-radius: 16px;
  background: var(--border);
  & a {
    padding: 10px 24px;
    border-radius: 12px;
    color: inherit;
    font-weight: 700;
    text-decoration: none;
  }
  & a[aria-current='true'] {
    background: var(--surface);
    color: var(--deep-rose);
  }
}
@media (width < 1080px) {
  .toolbar nav {
    order: 1;
    width: 100%;
  }
  .toolbar form span {
    display: none;
  }
}
@media (width < 520px) {
  .toolbar nav {
    display: grid;
    grid-template-columns: 1fr 1fr;
    text-align: center;
  }
  .toolbar {
    column-gap: 0;
  }
}
