import type { Feature } from '../infra/feature.ts';
import { accountAdminFeature } from './account-admin/index.ts';
import { accountPagesFeature } from './account-pages/index.ts';
import { accountsFeature } from './accounts/index.ts';
import { actionsFeature } from './actions/index.ts';
import { attentionListFeature } from './attention-list/index.ts';
import { auditFeature } from './audit/index.ts';
import { authenticatorsFeature } from './authenticators/index.ts';
import { boardingFeature } from './boarding/index.ts';
import { bookingPayable, bookingsFeature } from './bookings/index.ts';
import { cancelledRidesFeature } from './cancelled-rides/index.ts';
import { captainReviewFeature } from './captain-review/index.ts';
import { captainsFeature, positionHandler } from './captains/index.ts';
import { carrierAdminFeature } from './carrier-admin/index.ts';
import { carrierTermsFeature } from './carrier-terms/index.ts';
import { chatFeature } from './chat/index.ts';
import { disputesFeature } from './disputes/index.ts';
import { documentsFeature } from './documents/index.ts';
import { earningsFeature } from './earnings/index.ts';
import { fleetFeature } from './fleet/index.ts';
import { handoverFeature } from './handover/index.ts';
import { importsFeature } from './imports/index.ts';
import { linesFeature } from './lines/index.ts';
import { linksFeature } from './links/index.ts';
import { messagesFeature } from './messages/index.ts';
import { newsFeature } from './news/index.ts';
import { notificationsFeature } from './notifications/index.ts';
import { passengersFeature } from './passengers/index.ts';
import { paymentsFeature } from './payments/index.ts';
import { payoutsFeature } from './payouts/index.ts';
import { photosFeature } from './photos/index.ts';
import { pierAdminFeature } from './pier-admin/index.ts';
import { pierSalesFeature } from './pier-sales/index.ts';
import { piersFeature } from './piers/index.ts';
import { privacyFeature } from './privacy/index.ts';
import { pushFeature } from './push/index.ts';
import { realtimeFeature } from './realtime/index.ts';
import { recoveryFeature } from './recovery/index.ts';
import { reportsFeature } from './reports/index.ts';
import { serviceSettingsFeature } from './service-settings/index.ts';
import { bookingChat, hasTicketFrom, sharedRidesFeature } from './shared-rides/index.ts';
import { hasOfferFrom, orderChat, orderPayable, taxiFeature } from './taxi/index.ts';
import { travellersFeature } from './travellers/index.ts';
import { tripsFeature } from './trips/index.ts';
import { voyagesFeature } from './voyages/index.ts';

export const allFeatures: readonly Feature[] = [
  accountsFeature,
  accountAdminFeature,
  accountPagesFeature,
  authenticatorsFeature,
  handoverFeature,
  recoveryFeature,
  actionsFeature,
  attentionListFeature,
  auditFeature,
  cancelledRidesFeature,
  captainReviewFeature,
  carrierAdminFeature,
  disputesFeature,
  passengersFeature,
  payoutsFeature,
  pierAdminFeature,
  reportsFeature,
  serviceSettingsFeature,
  boardingFeature,
  bookingsFeature,
  carrierTermsFeature,
  chatFeature({ orderId: orderChat, bookingId: bookingChat }),
  documentsFeature,
  fleetFeature,
  linesFeature,
  linksFeature,
  captainsFeature,
  earningsFeature,
  messagesFeature,
  newsFeature,
  notificationsFeature,
  importsFeature,
  paymentsFeature([bookingPayable, orderPayable]),
  photosFeature([hasOfferFrom, hasTicketFrom]),
  pierSalesFeature,
  piersFeature,
  privacyFeature,
  pushFeature,
  realtimeFeature([positionHandler]),
  sharedRidesFeature,
  taxiFeature,
  travellersFeature,
  tripsFeature,
  voyagesFeature,
];
