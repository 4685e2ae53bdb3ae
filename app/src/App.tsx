import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { BackgroundTasks } from './BackgroundTasks.tsx';
import { ErrorBoundary } from './features/errors/ErrorBoundary.tsx';
import { SyncProvider } from './features/sync/SyncProvider.tsx';
import { Navigation } from './navigation/Navigation.tsx';
import type { Services } from './services.ts';
import { BackendQueryProvider } from './state/BackendQueryProvider.tsx';
import { BookProvider, preloadBook } from './state/BookProvider.tsx';
import { ProfileProvider } from './state/ProfileProvider.tsx';
import { ServicesContext } from './state/use-services.ts';
import { FeedbackProvider } from './ui/feedback/FeedbackProvider.tsx';
import { ThemeProvider } from './ui/theme/ThemeProvider.tsx';

interface AppProps {
  services: Services;
  /** Called when there is something to show: the first screen or the error screen. */
  onReady?: () => void;
}

export function App({ services, onReady }: AppProps): ReactElement {
  // The book opens while `ThemeProvider` waits for the fonts.
  useEffect(() => preloadBook(services), [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeProvider>
              <ErrorBoundary crashReporter={services.crashReporter} onError={onReady}>
                <BookProvider>
                  <ProfileProvider>
                    <BackendQueryProvider>
                      <SyncProvider>
                        <FeedbackProvider>
                          <Navigation onReady={onReady} />
                          <BackgroundTasks />
                        </FeedbackProvider>
                      </SyncProvider>
                    </BackendQueryProvider>
                  </ProfileProvider>
                </BookProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
