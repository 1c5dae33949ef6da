import { useQuery } from '@tanstack/react-query';
import { Credentials } from './Credentials.jsx';
import { Section } from './Section.jsx';

export function ModeratorLogin() {
  const { data: login, error } = useQuery({ queryKey: ['/dev/moderator'] });
  return (
    <Section title="Moderation" error={error}>
      <div className="row">
        <div className="row-text">
          <strong>Moderators&apos; console</strong>
          {login && <Credentials email={login.email} password={login.password} />}
        </div>
        <a className="action" href="/console" target="_blank" rel="noreferrer">
          Open
        </a>
      </div>
    </Section>
  );
}
