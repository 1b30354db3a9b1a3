"""The authorization matrix. `scenario.py` describes the callers; `samples.py` has the requests."""

from typing import NamedTuple

# The request succeeds.
OK = "ok"
# The request succeeds and changes no row, because it can reach only the caller's own.
NOOP = "no-op"
# 403 account_suspended, as opposed to any other 403.
SUSPENDED = "suspended"


class Access(NamedTuple):
    guest: object
    stranger: object
    member: object
    owner: object
    other_provider: object
    editor: object
    suspended: object = SUSPENDED
    deleted: object = 401


# fmt: off
#                       guest stranger member owner other_provider editor suspended deleted
TOKEN_IGNORED  = Access(OK,   OK,      OK,    OK,   OK,            OK,    OK,       OK)
ANYONE         = Access(OK,   OK,      OK,    OK,   OK,            OK)
ANY_USER       = Access(401,  OK,      OK,    OK,   OK,            OK)
PROVIDERS      = Access(401,  403,     403,   OK,   OK,            403)
NON_PROVIDERS  = Access(401,  OK,      OK,    409,  409,           OK)
OWNER          = Access(401,  403,     403,   OK,   403,           403)
OWNER_PRIVATE  = Access(401,  404,     404,   OK,   404,           404)
OWN_ROWS       = Access(401,  NOOP,    NOOP,  OK,   NOOP,          NOOP)
MEMBERS        = Access(401,  404,     OK,    OK,   404,           404)
PLAN_OWNER     = Access(401,  404,     403,   OK,   404,           404)
OWN_PLAN_ROWS  = Access(401,  404,     NOOP,  OK,   404,           404)
EDITORS        = Access(401,  403,     403,   403,  403,           OK)
# fmt: on

ROUTE_ACCESS = {
    # The server
    "GET /openapi.json": TOKEN_IGNORED,
    "GET /docs": TOKEN_IGNORED,
    "GET /docs/oauth2-redirect": TOKEN_IGNORED,
    "GET /health": TOKEN_IGNORED,
    # Accounts
    "POST /auth/email/request": TOKEN_IGNORED,
    "POST /auth/email/verify": TOKEN_IGNORED,
    "POST /auth/apple/nonce": TOKEN_IGNORED,
    "POST /auth/apple": TOKEN_IGNORED,
    "POST /auth/refresh": ANY_USER,
    "POST /auth/sign-out": TOKEN_IGNORED,
    "GET /me": ANY_USER,
    "PATCH /me": ANY_USER,
    "POST /me/children": ANY_USER,
    "PUT /me/children/{child_id}": OWNER_PRIVATE,
    "DELETE /me/children/{child_id}": OWN_ROWS,
    "GET /me/deletion-preview": ANY_USER,
    "DELETE /me": ANY_USER,
    "GET /me/saved-activities": ANY_USER,
    "GET /me/saved-activity-ids": ANY_USER,
    "PUT /me/saved-activities/{activity_id}": ANY_USER,
    "DELETE /me/saved-activities/{activity_id}": OWN_ROWS,
    # Locations, photos and notifications
    "GET /geo/resolve": TOKEN_IGNORED,
    "GET /geo/suggestions": TOKEN_IGNORED,
    "GET /geo/nearest": TOKEN_IGNORED,
    "GET /media/{photo_id}/{size}.jpg": TOKEN_IGNORED,
    "POST /media": ANY_USER,
    "POST /me/device-tokens": ANY_USER,
    "GET /me/notification-settings": ANY_USER,
    "PATCH /me/notification-settings": ANY_USER,
    # Providers
    "POST /providers": NON_PROVIDERS,
    "GET /providers/{provider_id}": TOKEN_IGNORED,
    "GET /me/provider": PROVIDERS,
    "PATCH /me/provider": PROVIDERS,
    # Discovery
    "GET /activities": ANYONE,
    "GET /activities/count": ANYONE,
    "GET /activities/clusters": ANYONE,
    "GET /activities/cards": ANYONE,
    "GET /activities/nearest-places": TOKEN_IGNORED,
    "GET /activities/today": ANYONE,
    "GET /activities/suggestion": ANYONE,
    "GET /sessions/{session_id}/alternatives": ANYONE,
    "GET /activities/{activity_id}": ANYONE,
    "GET /activities/{activity_id}/sessions": ANYONE,
    "GET /providers/{provider_id}/activities": ANYONE,
    # Publishing
    "GET /me/activities": PROVIDERS,
    "GET /me/activities/{activity_id}": OWNER,
    "POST /activities": PROVIDERS,
    "PATCH /activities/{activity_id}": OWNER,
    "DELETE /activities/{activity_id}": OWNER_PRIVATE,
    "POST /activities/{activity_id}/duplicate": OWNER,
    "POST /activities/{activity_id}/publish": OWNER_PRIVATE,
    "POST /activities/{activity_id}/unpublish": OWNER,
    "POST /activities/{activity_id}/archive": OWNER,
    "POST /activities/{activity_id}/restore": OWNER_PRIVATE,
    "GET /me/sessions": PROVIDERS,
    "GET /me/sessions/{session_id}": OWNER,
    "GET /me/activities/{activity_id}/sessions": OWNER,
    "POST /activities/{activity_id}/sessions": OWNER,
    "POST /activities/{activity_id}/schedules/preview": OWNER,
    "POST /activities/{activity_id}/schedules": OWNER,
    "PATCH /sessions/{session_id}": OWNER,
    "DELETE /sessions/{session_id}": OWNER,
    "POST /sessions/{session_id}/cancel": OWNER,
    "GET /me/provider/dashboard": PROVIDERS,
    # Bookings and waitlists
    "POST /bookings": ANY_USER,
    "POST /bookings/{booking_id}/capture": OWNER_PRIVATE,
    "POST /bookings/{booking_id}/cancel": OWNER_PRIVATE,
    "POST /bookings/{booking_id}/accept": OWNER_PRIVATE,
    "POST /bookings/{booking_id}/move": OWNER_PRIVATE,
    "GET /bookings": ANY_USER,
    "GET /bookings/{booking_id}": OWNER_PRIVATE,
    "GET /me/booking-overview": ANY_USER,
    "GET /sessions/{session_id}/quote": ANY_USER,
    "GET /bookings/{booking_id}/alternatives": OWNER_PRIVATE,
    "GET /payments/return": TOKEN_IGNORED,
    "POST /payments/paypal-webhook": TOKEN_IGNORED,
    "POST /sessions/{session_id}/waitlist": ANY_USER,
    "GET /sessions/{session_id}/waitlist": OWNER_PRIVATE,
    "DELETE /sessions/{session_id}/waitlist": OWN_ROWS,
    "GET /me/waitlist": ANY_USER,
    # Rosters and earnings
    "GET /sessions/{session_id}/roster": OWNER,
    "PUT /sessions/{session_id}/check-ins/{booking_id}": OWNER,
    "DELETE /sessions/{session_id}/check-ins/{booking_id}": OWNER,
    "GET /me/earnings": PROVIDERS,
    "GET /me/earnings/sessions": PROVIDERS,
    # Lists and campaigns
    "GET /highlights": ANYONE,
    "GET /lists/{list_id}": ANYONE,
    "GET /campaigns/{campaign_id}": ANYONE,
    # Messages
    "GET /blocks": ANY_USER,
    "POST /blocks": ANY_USER,
    "DELETE /blocks/{user_id}": OWN_ROWS,
    "POST /conversations": ANY_USER,
    "GET /conversations": ANY_USER,
    "GET /conversations/unread-total": ANY_USER,
    "GET /conversations/{conversation_id}": MEMBERS,
    "POST /conversations/{conversation_id}/read": MEMBERS,
    "GET /conversations/{conversation_id}/messages": MEMBERS,
    "GET /conversations/{conversation_id}/missed-messages": MEMBERS,
    "POST /conversations/{conversation_id}/messages": MEMBERS,
    "POST /sessions/{session_id}/messages": OWNER,
    # Plans
    "GET /plans/invite-preview": ANYONE,
    "POST /plans/join": ANY_USER,
    "POST /plans/{plan_id}/invite-code": PLAN_OWNER,
    "GET /links/invites/{code}": TOKEN_IGNORED,
    "POST /plans/{plan_id}/items": MEMBERS,
    "DELETE /plans/{plan_id}/items/{item_id}": PLAN_OWNER,
    "PUT /plans/{plan_id}/items/{item_id}/booking-share": MEMBERS,
    "DELETE /plans/{plan_id}/items/{item_id}/booking-share": OWN_PLAN_ROWS,
    "GET /plans/{plan_id}/comments": MEMBERS,
    "POST /plans/{plan_id}/comments": MEMBERS,
    "DELETE /plans/{plan_id}/comments/{comment_id}": PLAN_OWNER,
    "GET /plans": ANY_USER,
    "POST /plans": ANY_USER,
    "GET /plans/{plan_id}": MEMBERS,
    "PATCH /plans/{plan_id}": PLAN_OWNER,
    "DELETE /plans/{plan_id}": PLAN_OWNER,
    "POST /plans/{plan_id}/leave": MEMBERS,
    "DELETE /plans/{plan_id}/members/{member_id}": PLAN_OWNER,
    # Reviews, ideas and reports
    "GET /activities/{activity_id}/reviews": ANYONE,
    "GET /activities/{activity_id}/review-summary": ANYONE,
    "POST /activities/{activity_id}/reviews": ANY_USER,
    "GET /activities/{activity_id}/own-review": OWNER_PRIVATE,
    "PATCH /reviews/{review_id}": OWNER_PRIVATE,
    "DELETE /reviews/{review_id}": OWNER_PRIVATE,
    "GET /me/reviews": ANY_USER,
    "GET /me/reviews/{review_id}": OWNER_PRIVATE,
    "GET /me/review-prompts": ANY_USER,
    "GET /ideas": ANYONE,
    "POST /ideas": ANY_USER,
    "PATCH /ideas/{idea_id}": OWNER_PRIVATE,
    "DELETE /ideas/{idea_id}": OWNER_PRIVATE,
    "GET /me/ideas": ANY_USER,
    "GET /me/ideas/{idea_id}": OWNER_PRIVATE,
    "POST /reports": ANY_USER,
    # The Editor Console
    "GET /editor/queue": EDITORS,
    "POST /editor/queue/{case_id}/keep": EDITORS,
    "POST /editor/queue/{case_id}/remove": EDITORS,
    "GET /editor/suspended-users": EDITORS,
    "POST /editor/users/{user_id}/suspend": EDITORS,
    "POST /editor/users/{user_id}/restore": EDITORS,
    "GET /editor/lists": EDITORS,
    "POST /editor/lists": EDITORS,
    "GET /editor/lists/{list_id}": EDITORS,
    "PUT /editor/lists/{list_id}": EDITORS,
    "DELETE /editor/lists/{list_id}": EDITORS,
    "GET /editor/campaigns": EDITORS,
    "POST /editor/campaigns": EDITORS,
    "GET /editor/campaigns/{campaign_id}": EDITORS,
    "PUT /editor/campaigns/{campaign_id}": EDITORS,
    "DELETE /editor/campaigns/{campaign_id}": EDITORS,
    "GET /editor/trending-activities": EDITORS,
    "GET /editor/unverified-providers": EDITORS,
    "POST /editor/providers/{provider_id}/verify": EDITORS,
    "PUT /editor/operator-providers": EDITORS,
    "GET /editor/failed-refunds": EDITORS,
    "POST /editor/failed-refunds/{booking_id}/retry": EDITORS,
    "POST /editor/failed-refunds/{booking_id}/settle": EDITORS,
    "GET /editor/audit-log": EDITORS,
    "GET /editor/overview": EDITORS,
    # Web pages
    "GET /delete-account": TOKEN_IGNORED,
    "POST /delete-account": TOKEN_IGNORED,
    "POST /delete-account/confirm": TOKEN_IGNORED,
    "GET /.well-known/apple-app-site-association": TOKEN_IGNORED,
    "GET /.well-known/assetlinks.json": TOKEN_IGNORED,
    "GET /legal/{document}": TOKEN_IGNORED,
    "GET /terms": TOKEN_IGNORED,
    "GET /privacy": TOKEN_IGNORED,
    "GET /links/{link}": TOKEN_IGNORED,
    "GET /static/{path}": TOKEN_IGNORED,
}
