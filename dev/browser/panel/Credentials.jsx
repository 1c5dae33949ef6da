export function Credentials({ email, password }) {
  return (
    <small>
      <code>{email}</code> <code>{password}</code>
    </small>
  );
}
