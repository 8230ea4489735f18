// Merges every subject's texts and error messages, and exports the typed translation function.

// Hermes has no Intl.PluralRules, which i18next needs for Arabic's six plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import type { ErrorCode } from '../api';
import { accountStrings } from './account';
import { accountDeletionErrors, accountDeletionStrings } from './accountDeletion';
import { appErrors, appStrings } from './app';
import { authErrors, authStrings } from './auth';
import { commonStrings } from './common';
import { driverStrings } from './driver';
import { emergenciesErrors, emergenciesStrings } from './emergencies';
import { fleetErrors, fleetStrings } from './fleet';
import { homeStrings } from './home';
import { linesErrors, linesStrings } from './lines';
import { liveTripStrings } from './liveTrip';
import { notificationsStrings } from './notifications';
import { paymentsErrors, paymentsStrings } from './payments';
import { ratingsErrors, ratingsStrings } from './ratings';
import { requestsErrors, requestsStrings } from './requests';
import { ridersErrors, ridersStrings } from './riders';
import { scheduleStrings } from './schedule';
import { shareErrors, shareStrings } from './share';
import { subscriptionErrors, subscriptionStrings } from './subscription';
import { supportErrors, supportStrings } from './support';
import { todayErrors, todayStrings } from './today';

const translation = {
  account: accountStrings,
  accountDeletion: accountDeletionStrings,
  app: appStrings,
  auth: authStrings,
  common: commonStrings,
  driver: driverStrings,
  emergencies: emergenciesStrings,
  fleet: fleetStrings,
  home: homeStrings,
  lines: linesStrings,
  liveTrip: liveTripStrings,
  notifications: notificationsStrings,
  payments: paymentsStrings,
  ratings: ratingsStrings,
  requests: requestsStrings,
  riders: ridersStrings,
  schedule: scheduleStrings,
  share: shareStrings,
  subscription: subscriptionStrings,
  support: supportStrings,
  today: todayStrings,
} as const;

/** The annotation makes tsc fail when the server adds an error code that has no Arabic text. */
export const ERROR_TEXTS: Record<ErrorCode, string> = {
  ...accountDeletionErrors,
  ...appErrors,
  ...authErrors,
  ...emergenciesErrors,
  ...fleetErrors,
  ...linesErrors,
  ...paymentsErrors,
  ...ratingsErrors,
  ...requestsErrors,
  ...ridersErrors,
  ...shareErrors,
  ...subscriptionErrors,
  ...supportErrors,
  ...todayErrors,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: 'ar',
  resources: { ar: { translation } },
  initAsync: false,
  // Values are rendered by Text components, which never parse markup.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
