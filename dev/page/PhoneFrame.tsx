import type { NetworkType } from '@regulars/app/services.ts';
import { useRef, useState, type ReactElement } from 'react';
import { PHONE_PATH, type PhoneCommand } from '../protocol.ts';

const NETWORK_OPTIONS: { type: NetworkType; label: string }[] = [
  { type: 'wifi', label: 'Wi-Fi' },
  { type: 'mobile', label: 'Mobile' },
  { type: 'offline', label: 'Offline' },
];

export function PhoneFrame({ name, origin }: { name: string; origin: string }): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const storageKey = `network:${origin}`;
  const [selectedNetwork, setSelectedNetwork] = useState(sessionStorage.getItem(storageKey) ?? 'wifi');

  function sendCommand(command: PhoneCommand): void {
    frameRef.current?.contentWindow?.postMessage(command, origin);
  }

  function selectNetwork(network: NetworkType): void {
    sessionStorage.setItem(storageKey, network);
    setSelectedNetwork(network);
    sendCommand({ type: 'setNetwork', network });
  }

  return (
    <section className="phone" aria-label={name}>
      <iframe ref={frameRef} title={name} src={origin + PHONE_PATH} allow="clipboard-write" />
      <div className="phone-controls">
        <h2>{name}</h2>
        <button onClick={() => sendCommand({ type: 'loadSampleBook', size: 'studio' })}>Load a sample book</button>
        <button onClick={() => sendCommand({ type: 'loadSampleBook', size: 'large' })}>Load the large book</button>
        <button onClick={() => sendCommand({ type: 'reinstall' })}>Reinstall</button>
        <fieldset>
          <legend>Network</legend>
          {NETWORK_OPTIONS.map(({ type, label }) => (
            <label key={type}>
              <input
                type="radio"
                name={storageKey}
                checked={selectedNetwork === type}
                onChange={() => selectNetwork(type)}
              />{' '}
              {label}
            </label>
          ))}
        </fieldset>
      </div>
    </section>
  );
}
