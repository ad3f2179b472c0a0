import { useEffect, useState, type ReactElement } from 'react';

import type { MailedCode } from '../stack/mail-catcher';
import { CopyButton } from './CopyButton';

const POLL_INTERVAL_MS = 1000;
const VISIBLE_CODE_COUNT = 3;

async function fetchMailedCodes(): Promise<MailedCode[]> {
  const response = await fetch('/mailed-codes');
  return response.json();
}

export function MailedCodes(): ReactElement {
  const [codes, setCodes] = useState<MailedCode[] | 'unreachable'>([]);

  useEffect(() => {
    const refreshCodes = (): void => {
      fetchMailedCodes().then(setCodes, () => setCodes('unreachable'));
    };
    refreshCodes();
    const timer = setInterval(refreshCodes, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (codes === 'unreachable') {
    return <p className="card empty">The mail catcher has stopped. Run npm run dev again.</p>;
  }
  if (codes.length === 0) {
    return <p className="card empty">The code appears here when you sign in.</p>;
  }
  return (
    <ul className="card codes" aria-label="Mailed codes" aria-live="polite">
      {codes.slice(0, VISIBLE_CODE_COUNT).map(({ recipient, code, receivedAt }) => (
        <li key={receivedAt}>
          <span className="row-label">
            {recipient}
            <time dateTime={receivedAt}>{new Date(receivedAt).toLocaleTimeString()}</time>
          </span>
          <CopyButton text={code} />
        </li>
      ))}
    </ul>
  );
}
