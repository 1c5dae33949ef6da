@font-face {
  font-family: 'Nunito Sans';
  src: url('NunitoSans-Regular.ttf');
  font-display: swap;
}
@font-face {
  font-family: 'Nunito Sans';
  font-weight: 700;
  src: url('NunitoSans-ExtraBold.ttf');
  font-display: swap;
}
:root {
  --rose: #e94057;
  --deep-rose: #cc2941;
  --plum: #8a2387;
  --tint: #fff0f3;
  --surface: #fff;
  --page: #f7f7f7;
  --border: #e8e6ea;
  --text: #1f1f1f;
  --secondary: #5b5b5b;
  --danger: #dc2626;
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--secondary);
  font:
    17px/1.6 'Nunito Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2 {
  color: var(--text);
  line-height: 1.3;
}
h1 {
  margin: 0 0 16px;
  font-size: 28px;
}
a {
  color: var(--deep-rose);
}
.brand {
  display: flex;
  gap: 12px;
  align-items: center;
  justify-content: center;
  padding: 40px 16px 88px;
  background: url('lattice.svg'), linear-gradient(135deg, var(--rose), var(--plum));
  color: var(--surface);
  font-size: 36px;
  font-weight: 700;
}
.mark {
  width: 44px;
  height: 44px;
  background: currentColor;
  mask: url('mark.svg');
}
.card {
  width: min(100% - 24px, 480px);
  margin: -56px auto 0;
  padding: 32px 24px;
  border-radius: 32px;
  background: var(--surface);
}
.card.wide {
  width: min(100% - 24px, 760px);
}
.card h2 {
  font-size: 21px;
}
.card ul {
  padding-inline-start: 20px;
}
.card li + li {
  margin-top: 8px;
}
.button {
  display: block;
  width: 100%;
  margin-top: 16px;
  padding: 14px;
  border: 0;
  border-radius: 16px;
  background: var(--deep-rose);
  color: var(--surface);
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button.soft {
  background: var(--tint);
  color: var(--deep-rose);
}
.button.plain {
  margin-top: 4px;
  background: none;
  color: var(--deep-rose);
}
.field {
  display: grid;
  gap: 4px;
  margin-top: 16px;
  color: var(--text);
}
.field input,
.field textarea {
  width: 100%;
  padding: 13px 20px;
  border: 1px solid var(--border);
  border-radius: 28px;
  font: inherit;
}
.field [aria-invalid='true'] {
  border-color: var(--danger);
}
.field.checkbox {
  grid-template-columns: 24px 1fr;
  gap: 12px;
  font-size: 15px;
}
.field.checkbox input {
  height: 24px;
  margin: 0;
  accent-color: var(--deep-rose);
}
.hint,
.alert {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--page);
  color: var(--text);
}
.alert {
  background: var(--tint);
  color: var(--deep-rose);
}
.error {
  margin: 4px 0 0;
  color: var(--danger);
  font-size: 15px;
}
footer {
  display: flex;
  flex-wrap: wrap;
  gap: 0 20px;
  justify-content: center;
  padding: 24px 16px;
  font-size: 14px;
}
footer a {
  padding: 11px 0;
  color: var(--secondary);
}
