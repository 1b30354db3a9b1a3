import type { BookingDetail, BookingQuote, WaitlistEntryDetail } from '../api';
import { buildSession } from './activityBuilders';

/** A confirmed, paid booking of two tickets. */
export function buildBooking(overrides: Partial<BookingDetail> = {}): BookingDetail {
  const { id: sessionId, startsAt, endsAt } = buildSession();
  return {
    id: 'booking-1',
    userId: 'user-1',
    sessionId,
    status: 'confirmed',
    qty: 2,
    totalCents: 2400,
    currency: 'USD',
    createdAt: '2099-03-20T00:00:00Z',
    activity: {
      id: 'activity-1',
      title: 'Little Dino Diggers',
      photoUrl: null,
      address: '2001 N Clark St, Chicago, IL 60614',
      lat: 41.92,
      lng: -87.64,
      timeZone: 'Asia/Tokyo',
      ticketCovers: '',
    },
    provider: { id: 'provider-1', ownerId: 'user-2', name: 'Fossil Friends Museum', phone: null },
    startsAt,
    endsAt,
    children: [],
    phone: null,
    note: '',
    holdExpiresAt: null,
    holdSecondsLeft: null,
    paymentProgress: 'paid',
    paymentOrderId: 'ORDER-1',
    approvalUrl: null,
    refundStatus: null,
    refundedAt: null,
    failureReason: null,
    cancellationReason: null,
    cancellationMessage: '',
    cancellableUntil: startsAt,
    isCancellable: true,
    isMovable: true,
    isWaitlistOffer: false,
    isOpenOffer: false,
    checkedInAt: null,
    ...overrides,
  };
}

/** A pending booking that awaits approval. */
export function buildHold(overrides: Partial<BookingDetail> = {}): BookingDetail {
  return buildBooking({
    status: 'pending',
    paymentProgress: 'awaitingApproval',
    approvalUrl: 'https://paypal.test/approve',
    holdExpiresAt: '2099-03-20T00:15:00Z',
    holdSecondsLeft: 900,
    ...overrides,
  });
}

/** A waitlist offer that the family has not answered. */
export function buildOffer(overrides: Partial<BookingDetail> = {}): BookingDetail {
  return buildHold({
    isWaitlistOffer: true,
    isOpenOffer: true,
    isMovable: false,
    approvalUrl: null,
    paymentOrderId: null,
    holdSecondsLeft: 7200,
    ...overrides,
  });
}

export function buildWaitlistEntry(
  overrides: Partial<WaitlistEntryDetail> = {},
): WaitlistEntryDetail {
  const { sessionId, qty, totalCents, currency, createdAt, activity, startsAt, endsAt } =
    buildBooking();
  return {
    id: 'entry-1',
    position: 2,
    sessionId,
    qty,
    totalCents,
    currency,
    createdAt,
    activity,
    startsAt,
    endsAt,
    ...overrides,
  };
}

/** A quote of $12 a ticket, for up to `maxQty` tickets. */
export function buildQuote(maxQty: number): BookingQuote {
  return {
    priceCents: 1200,
    currency: 'USD',
    options: Array.from({ length: maxQty }, (_, index) => ({
      qty: index + 1,
      totalCents: (index + 1) * 1200,
    })),
    cancellableUntil: buildSession().startsAt,
    holdMinutes: 15,
  };
}
