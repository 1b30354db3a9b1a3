import type { SignInTarget } from '../hooks/useRequireSignIn';

export interface LinkRoute {
  /** `id` is the path's third segment, lower-cased if it is a UUID. */
  getTarget: (id: string, url: string) => SignInTarget;
  /** A guest signs in first, and the target opens afterwards. */
  requiresSignIn?: boolean;
  /** Defaults to a UUID. */
  idPattern?: RegExp;
}

export interface ResolvedLink {
  target: SignInTarget;
  requiresSignIn: boolean;
}

/** The route of each `/links/{kind}/{id}`, for links by scheme, by https and in notifications. */
const LINK_ROUTES = {
  activities: { getTarget: (activityId) => ({ name: 'ActivityDetail', params: { activityId } }) },
  bookings: {
    // PayPal's return link has a `payment` parameter.
    getTarget: (bookingId, url) => ({
      name: /[?&]payment=/.test(url) ? 'Payment' : 'BookingDetail',
      params: { bookingId },
    }),
    requiresSignIn: true,
  },
  lists: { getTarget: (listId) => ({ name: 'BestOfList', params: { listId } }) },
  campaigns: { getTarget: (campaignId) => ({ name: 'Campaign', params: { campaignId } }) },
  conversations: {
    getTarget: (conversationId) => ({ name: 'Conversation', params: { conversationId } }),
    requiresSignIn: true,
  },
  plans: { getTarget: (planId) => ({ name: 'Plan', params: { planId } }), requiresSignIn: true },
  invites: {
    getTarget: (inviteCode) => ({ name: 'PlanInvite', params: { inviteCode } }),
    requiresSignIn: true,
    idPattern: /^[a-z\d-]{12,14}$/i,
  },
} satisfies Record<string, LinkRoute>;

export type LinkKind = keyof typeof LINK_ROUTES;

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
// The id ends at the first other character, which tolerates parameters and trailing punctuation.
const LINK_PATTERN = /^[^?#]*?\/links(?:\/([^/?#]*)\/?([\w-]*)|[?#]|$)/;
const UNKNOWN_LINK: ResolvedLink = { target: { name: 'UnknownLink' }, requiresSignIn: false };

/** Takes a URL or a path. Returns null outside `/links`, as for the URL of a plain launch. */
export function resolveLink(url: string): ResolvedLink | null {
  const match = LINK_PATTERN.exec(url);
  if (!match) {
    return null;
  }
  const [, kind = '', id = ''] = match;
  if (!Object.hasOwn(LINK_ROUTES, kind)) {
    return UNKNOWN_LINK;
  }
  const route: LinkRoute = LINK_ROUTES[kind as LinkKind];
  const { getTarget, requiresSignIn = false, idPattern = UUID_PATTERN } = route;
  if (!idPattern.test(id)) {
    return UNKNOWN_LINK;
  }
  return { target: getTarget(UUID_PATTERN.test(id) ? id.toLowerCase() : id, url), requiresSignIn };
}
