import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 700;

/** Returns the JSON array at `path` on the dev host, and keeps the last one while the host is down. */
export function usePolledList<Item>(path: string): Item[] {
  const [items, setItems] = useState<Item[]>([]);
  useEffect(() => {
    const timer = setInterval(() => {
      fetch(path)
        .then((response) => response.json() as Promise<Item[]>)
        .then(setItems, () => undefined);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [path]);
  return items;
}
