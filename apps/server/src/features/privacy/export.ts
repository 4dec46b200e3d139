import { isoUtc } from '@river-ferry/domain/time';
import { eq } from 'drizzle-orm';
import type { Caller } from '../../infra/feature.ts';
import type { Scope } from '../../infra/scope.ts';
import { readDevices, readProfile } from '../accounts/index.ts';
import { users } from '../accounts/tables.ts';
import { boatPositions, captains } from '../captains/tables.ts';
import { carriers, staff } from '../carriers/tables.ts';
import { messages } from '../chat/tables.ts';
import { readDocuments } from '../documents/index.ts';
import { earnings, payouts } from '../earnings/tables.ts';
import { photos } from '../photos/tables.ts';
import { showOrders } from '../taxi/index.ts';
import { orders } from '../taxi/tables.ts';
import { crew, vessels } from '../vessels/tables.ts';
import { gatherBookings, gatherCorrections } from './export-bookings.ts';

/** Far more than a lifetime of travel. */
const MAX_ORDERS = 50_000;

export async function gatherPersonalData(scope: Scope, caller: Caller): Promise<object> {
  const { db } = scope;
  const { userId } = caller;
  const [consent] = await db
    .select({ version: users.consentVersion, at: users.consentAt })
    .from(users)
    .where(eq(users.id, userId));
  const devices = await readDevices(scope, caller);
  const said = await db.select().from(messages).where(eq(messages.senderId, userId)).orderBy(messages.id);
  return {
    exportedAt: isoUtc(scope.now),
    note: 'Amounts are in kopecks.',
    profile: await readProfile(scope, userId),
    consent: consent?.at ? { version: consent.version, at: isoUtc(consent.at) } : null,
    signedInAt: devices.map(({ signedInAt }) => signedInAt),
    devices,
    documents: await readDocuments(scope, userId),
    bookings: await gatherBookings(scope, userId),
    correctionsByStaff: await gatherCorrections(scope, userId),
    taxiOrders: (await showOrders(scope, userId, 'passengerId', { limit: MAX_ORDERS })).items,
    messages: said.map(({ orderId, bookingId, text, sentAt }) => ({
      orderId,
      bookingId,
      text,
      sentAt: isoUtc(sentAt),
    })),
    posts: await gatherPosts(scope, userId),
    captain: await gatherCaptainData(scope, userId),
  };
}

async function gatherPosts({ db }: Scope, userId: string): Promise<object[]> {
  const ashore = await db
    .select({ role: staff.role, carrierName: carriers.name })
    .from(staff)
    .innerJoin(carriers, eq(carriers.id, staff.carrierId))
    .where(eq(staff.userId, userId));
  const aboard = await db
    .select({ carrierName: carriers.name, vesselName: vessels.name })
    .from(crew)
    .innerJoin(vessels, eq(vessels.id, crew.vesselId))
    .innerJoin(carriers, eq(carriers.id, vessels.carrierId))
    .where(eq(crew.userId, userId))
    .orderBy(vessels.name);
  return [...ashore, ...aboard.map((post) => ({ role: 'crew', ...post }))];
}

async function gatherCaptainData({ db, keyring }: Scope, userId: string): Promise<object | null> {
  const [row] = await db
    .select({ captain: captains, photo: photos.jpeg, position: boatPositions })
    .from(captains)
    .leftJoin(photos, eq(photos.id, captains.photoId))
    .leftJoin(boatPositions, eq(boatPositions.captainId, captains.id))
    .where(eq(captains.id, userId));
  if (!row) return null;
  const { status, boatName, regNumber, capacity, sealedLicence, ratingSum, ratingCount } = row.captain;
  const earned = await db.select().from(earnings).where(eq(earnings.captainId, userId));
  const sailed = await db
    .select({ orderId: orders.id, at: orders.positions })
    .from(orders)
    .where(eq(orders.captainId, userId));
  const paid = await db.select().from(payouts).where(eq(payouts.captainId, userId));
  return {
    status,
    licenceNumber: keyring.open(sealedLicence),
    rating: { sum: ratingSum, count: ratingCount },
    boat: { name: boatName, regNumber, capacity, jpegInBase64: row.photo && Buffer.from(row.photo).toString('base64') },
    lastPosition: row.position && { lat: row.position.lat, lon: row.position.lon, at: isoUtc(row.position.at) },
    positionsOnRides: sailed,
    rides: earned.map(({ route, gross, commission, endedAt }) => ({
      ...route,
      gross,
      commission,
      endedAt: isoUtc(endedAt),
    })),
    payouts: paid.map(({ amount, note, at }) => ({ amount, note, at: isoUtc(at) })),
  };
}
