import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from '../components/Toast';
import type { Services } from '../services/types';
import { AppModeProvider } from './AppModeContext';
import { AuthProvider } from './AuthContext';
import { MessagingProvider } from './messaging/MessagingProvider';
import { NotificationOfferProvider } from './NotificationOfferContext';
import { PushRegistration } from './PushRegistration';
import { SearchLocationProvider } from './SearchLocationContext';
import { ServicesProvider } from './ServicesContext';
import { SignInFlowProvider } from './SignInFlowContext';
import { SocketProvider } from './SocketContext';
import { ThemeProvider } from './ThemeContext';

interface AppProvidersProps extends PropsWithChildren {
  services: Services;
  queryClient: QueryClient;
}

/** Every context above the navigator, shared by the app and its component tests. */
export function AppProviders({ services, queryClient, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <QueryClientProvider client={queryClient}>
              <ThemeProvider>
                <SearchLocationProvider>
                  <ToastProvider>
                    <AuthProvider>
                      <PushRegistration />
                      <AppModeProvider>
                        <SignInFlowProvider>
                          <NotificationOfferProvider>
                            <SocketProvider>
                              <MessagingProvider>{children}</MessagingProvider>
                            </SocketProvider>
                          </NotificationOfferProvider>
                        </SignInFlowProvider>
                      </AppModeProvider>
                    </AuthProvider>
                  </ToastProvider>
                </SearchLocationProvider>
              </ThemeProvider>
            </QueryClientProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
