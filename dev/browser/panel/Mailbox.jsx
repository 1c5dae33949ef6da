import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Section } from './Section.jsx';

const POLL_INTERVAL_MS = 1500;
const timeFormat = new Intl.DateTimeFormat('en', { timeStyle: 'short' });

function retargetLinks(html) {
  const page = new DOMParser().parseFromString(html, 'text/html');
  page.querySelectorAll('a').forEach(link => link.setAttribute('target', '_blank'));
  return `<!doctype html>${page.documentElement.outerHTML}`;
}

// Covers only the panel, so that a code can be typed into the phone while the email is open.
function EmailViewer({ email, onClose }) {
  return (
    <div className="email card" role="dialog" aria-label={email.subject}>
      <div className="row">
        <div className="row-text">
          <strong>{email.subject}</strong>
          <small>To {email.to}</small>
        </div>
        <button className="action" autoFocus onClick={onClose}>
          Close
        </button>
      </div>
      <iframe
        title="Email"
        sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcDoc={retargetLinks(email.html)}
      />
    </div>
  );
}

export function Mailbox() {
  const { data: emails = [], error } = useQuery({
    queryKey: ['/dev/mailbox'],
    refetchInterval: POLL_INTERVAL_MS,
  });
  const [openEmail, setOpenEmail] = useState(null);
  return (
    <Section title="Mailbox" error={error}>
      {emails.length === 0 && (
        <small className="row">Every email that Rifqa sends appears here.</small>
      )}
      <div className="scroll-list">
        {emails.map(email => (
          <button className="row" key={email.id} onClick={() => setOpenEmail(email)}>
            <span className="row-text">
              <strong>{email.subject}</strong>
              <small>{email.to}</small>
            </span>
            <small>{timeFormat.format(new Date(email.sentAt))}</small>
          </button>
        ))}
      </div>
      {openEmail && <EmailViewer email={openEmail} onClose={() => setOpenEmail(null)} />}
    </Section>
  );
}
