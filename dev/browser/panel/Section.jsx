export function Section({ title, error, children }) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      <div className="card">
        {children}
        {error && (
          <p className="row" role="alert">
            {error.message}. Check the server&apos;s log, then try again.
          </p>
        )}
      </div>
    </section>
  );
}
