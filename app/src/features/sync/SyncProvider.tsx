import { createContext, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useBook } from '../../state/BookProvider.tsx';
import { useRequiredContext } from '../../state/required-context.ts';
import { useServices } from '../../state/use-services.ts';
import { createSyncService, type SyncService } from './sync-service.ts';

const SyncContext = createContext<SyncService | null>(null);

export function SyncProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const book = useBook();
  const service = useMemo(() => createSyncService({ ...services, book }), [services, book]);
  return <SyncContext value={service}>{children}</SyncContext>;
}

export function useSync(): SyncService {
  return useRequiredContext(SyncContext, 'SyncProvider');
}
