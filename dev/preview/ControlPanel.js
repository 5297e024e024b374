import {format} from 'date-fns';
import {useEffect, useState} from 'react';
import {DeviceControls} from './DeviceControls';
import {usePolledJson} from './usePolledJson';

function Section({title, children}) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

function ServerList({url, emptyText, renderItem}) {
  const items = usePolledJson(url);
  if (items === null) {
    return <p>No answer from {url}. Is the server running?</p>;
  }
  if (items?.length === 0) {
    return <p>{emptyText}</p>;
  }
  return (
    <ul>
      {items?.map((item, index) => (
        <li key={index}>{renderItem(item)}</li>
      ))}
    </ul>
  );
}

function LatestText({subscribe, emptyText}) {
  const [text, setText] = useState(null);
  useEffect(() => subscribe(setText), [subscribe]);
  return text ? <pre>{text}</pre> : <p>{emptyText}</p>;
}

function renderLogin({username, password, description}) {
  return (
    <>
      <div className="item-heading">
        <code>{username}</code>
        <code>{password}</code>
      </div>
      <p>{description}</p>
    </>
  );
}

function renderMail({to, subject, text, receivedAt}) {
  return (
    <details>
      <summary>{subject}</summary>
      <p>
        To {to} at {format(receivedAt, 'p')}
      </p>
      <pre>{text}</pre>
    </details>
  );
}

export function ControlPanel({adapters, apiBaseUrl, device}) {
  return (
    <aside className="control-panel" aria-label="Preview controls">
      <div className="control-column">
        <Section title="Simulated phone">
          <DeviceControls device={device} />
        </Section>
        <Section title="Last link opened">
          <LatestText
            subscribe={adapters.urlLauncher.subscribeToOpenedUrls}
            emptyText="Links to other apps appear here."
          />
        </Section>
        <Section title="Last text shared">
          <LatestText
            subscribe={adapters.shareSheet.subscribeToSharedTexts}
            emptyText="Text sent to the share sheet appears here."
          />
        </Section>
      </div>
      <div className="control-column">
        <Section title="Test logins (fictional)">
          <ServerList
            url={`${apiBaseUrl}/dev/logins`}
            emptyText="This server has no test logins."
            renderItem={renderLogin}
          />
        </Section>
        <Section title="Mail inbox">
          <ServerList
            url={`${apiBaseUrl}/dev/inbox`}
            emptyText="Mail from the server appears here."
            renderItem={renderMail}
          />
        </Section>
      </div>
    </aside>
  );
}
