import type { Feature } from '../infra/feature.ts';
import { accountsFeature } from './accounts/index.ts';
import { actionsFeature } from './actions/index.ts';
import { boardingFeature } from './boarding/index.ts';
import { bookingPayable, bookingsFeature } from './bookings/index.ts';
import { carrierTermsFeature } from './carrier-terms/index.ts';
import { documentsFeature } from './documents/index.ts';
import { fleetFeature } from './fleet/index.ts';
import { importsFeature } from './imports/index.ts';
import { linesFeature } from './lines/index.ts';
import { messagesFeature } from './messages/index.ts';
import { newsFeature } from './news/index.ts';
import { notificationsFeature } from './notifications/index.ts';
import { paymentsFeature } from './payments/index.ts';
import { piersFeature } from './piers/index.ts';
import { pushFeature } from './push/index.ts';
import { realtimeFeature } from './realtime/index.ts';
import { tripsFeature } from './trips/index.ts';
import { voyagesFeature } from './voyages/index.ts';

export const allFeatures: readonly Feature[] = [
  accountsFeature,
  actionsFeature,
  boardingFeature,
  bookingsFeature,
  carrierTermsFeature,
  documentsFeature,
  fleetFeature,
  linesFeature,
  messagesFeature,
  newsFeature,
  notificationsFeature,
  importsFeature,
  paymentsFeature([bookingPayable]),
  piersFeature,
  pushFeature,
  realtimeFeature([]),
  tripsFeature,
  voyagesFeature,
];
