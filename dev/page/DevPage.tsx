import { useState, type ReactElement } from 'react';
import type { DevConfig } from '../protocol.ts';
import './dev-page.css';
import { MailPanel } from './MailPanel.tsx';
import { NotificationsPanel } from './NotificationsPanel.tsx';
import { PhoneFrame } from './PhoneFrame.tsx';
import { PurchasesPanel } from './PurchasesPanel.tsx';
import { TextsPanel } from './TextsPanel.tsx';

export function DevPage({ config }: { config: DevConfig }): ReactElement {
  const [hasSecondPhone, setHasSecondPhone] = useState(false);
  const origins = config.phoneOrigins.slice(0, hasSecondPhone ? 2 : 1);
  return (
    <div className="dev-page">
      {config.serverUrl === null && (
        <p className="banner" role="alert">
          Running on local stand-ins. Sync and the website need PostgreSQL: set DATABASE_URL and start again.
        </p>
      )}
      <main>
        {origins.map((origin, index) => (
          <PhoneFrame key={origin} name={index === 0 ? 'Phone' : 'Second phone'} origin={origin} />
        ))}
        <div className="panels">
          <header>
            <h1>Regulars</h1>
            <a className="button" href="/dev/sample-clients.xlsx?rowCount=40" download>
              Sample file to import
            </a>
            <a className="button" href="/dev/sample-clients.xlsx?rowCount=5000" download>
              5,000-row file
            </a>
            <button onClick={() => setHasSecondPhone(!hasSecondPhone)}>
              {hasSecondPhone ? 'Hide the second phone' : 'Add a second phone'}
            </button>
          </header>
          <MailPanel />
          <TextsPanel canReply={config.serverUrl !== null} />
          <NotificationsPanel />
          {config.serverUrl !== null && <PurchasesPanel />}
        </div>
      </main>
    </div>
  );
}
