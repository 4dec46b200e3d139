import { signOut } from '@river-ferry/contract/accounts';
import polyglotI18nProvider from 'ra-i18n-polyglot';
import english from 'ra-language-english';
import russian from 'ra-language-russian';
import type { ReactNode } from 'react';
import { Admin, type AuthProvider, CustomRoutes, mergeTranslations } from 'react-admin';
import { Route } from 'react-router-dom';
import { api, sessionToken } from '../kit/api.ts';
import { FeaturesContext, type OfficeFeature } from '../kit/feature.ts';
import { currentLanguage, preferences } from '../kit/i18n.ts';
import { queryClient } from '../kit/query-client.ts';
import { Waiting } from '../kit/states.tsx';
import { Frame } from './frame.tsx';
import { Crash, NoPage, PageAt } from './routes.tsx';
import { SignInPage } from './sign-in-page.tsx';
import { darkTheme, lightTheme } from './theme.ts';

import.meta.glob('../features/*/refusals.ts', { eager: true });
const features = import.meta.glob<OfficeFeature>('../features/*/feature.ts', { eager: true, import: 'default' });
const paths = new Set(['/', ...Object.values(features).flatMap(({ pages = [] }) => pages.map((page) => page.path))]);

// Labels reach react-admin's inputs already worded, so a missing key is shown as it is.
const i18nProvider = polyglotI18nProvider(
  (locale) => (locale === 'ru' ? mergeTranslations(english, russian) : english),
  currentLanguage(),
  [],
  { allowMissing: true },
);

const authProvider: AuthProvider = {
  login: async ({ token }: { token: string }) => sessionToken.set(token),
  async logout() {
    // The request takes the token at once; a server that doesn't answer must not keep anyone signed in here.
    if (sessionToken.get()) api(signOut).catch(() => undefined);
    sessionToken.clear();
  },
  checkAuth: () => (sessionToken.get() ? Promise.resolve() : Promise.reject({ message: false })),
  checkError: () => Promise.resolve(),
};

export function App(): ReactNode {
  return (
    <FeaturesContext value={features}>
      <Admin
        disableTelemetry
        requireAuth
        authProvider={authProvider}
        i18nProvider={i18nProvider}
        queryClient={queryClient}
        store={preferences}
        lightTheme={lightTheme}
        darkTheme={darkTheme}
        layout={Frame}
        loginPage={SignInPage}
        loading={Waiting}
        catchAll={NoPage}
        error={Crash}
      >
        <CustomRoutes>
          {[...paths].map((path) => (
            <Route key={path} path={path} element={<PageAt path={path} />} />
          ))}
        </CustomRoutes>
      </Admin>
    </FeaturesContext>
  );
}
