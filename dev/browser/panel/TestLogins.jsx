import { useQuery } from '@tanstack/react-query';
import { Credentials } from './Credentials.jsx';
import { Section } from './Section.jsx';

export function TestLogins({ phoneNames, signIn }) {
  const { data: logins = [], error } = useQuery({ queryKey: ['/dev/logins'] });
  return (
    <Section title="Test logins" error={error ?? signIn.error}>
      {logins.map(({ label, description, email, password }) => (
        <div className="row" key={email}>
          <div className="row-text">
            <strong>{label}</strong>
            <small>{description}</small>
            <Credentials email={email} password={password} />
          </div>
          <div className="row-actions">
            {phoneNames.map(phoneName => (
              <button
                key={phoneName}
                className="action"
                aria-label={`Sign in as ${label} on phone ${phoneName}`}
                disabled={signIn.isPending}
                onClick={() => signIn.mutate({ phoneName, email, password })}
              >
                {phoneNames.length > 1 ? `Phone ${phoneName}` : 'Sign in'}
              </button>
            ))}
          </div>
        </div>
      ))}
    </Section>
  );
}
