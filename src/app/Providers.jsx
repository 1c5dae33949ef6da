import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { BannerHost } from '../components';
import { useLocale } from '../hooks';
import { PlatformContext } from '../platform/PlatformContext';
import { ServicesContext } from '../services/ServicesContext';
import { createTypography } from '../theme';

function TypographyProvider({ children }) {
  const { language } = useLocale();
  const { width } = useWindowDimensions();
  const typography = useMemo(() => createTypography(language, width), [language, width]);
  return <ThemeProvider theme={typography}>{children}</ThemeProvider>;
}

export const Providers = ({ services, children }) => (
  <PlatformContext value={services.platform}>
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        <I18nextProvider i18n={services.i18n}>
          <TypographyProvider>
            <GestureHandlerRootView>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <KeyboardProvider>
                  <StatusBar barStyle="dark-content" />
                  {children}
                  <BannerHost />
                </KeyboardProvider>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </TypographyProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  </PlatformContext>
);
