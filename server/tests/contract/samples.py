"""A valid request for each route. "{name}" stands for that value of the scenario."""

from dataclasses import dataclass, field

from dev.factories import ART_DIRECTORY, CHICAGO
from dev.fakes.paypal.webhooks import build_delivery


@dataclass(frozen=True)
class Sample:
    """Only what differs from the default: no query, no body, and path ids of the same name."""

    path: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: object = None
    # Further arguments of `httpx.AsyncClient.request`, for a body that is not JSON.
    options: dict = field(default_factory=dict)


REQUEST_ID = "00000000-0000-4000-8000-000000000001"
POSITION = CHICAGO._asdict()
BOUNDS = {"south": 41.8, "north": 42.0, "west": -87.8, "east": -87.5}
PHOTO = (ART_DIRECTORY / "covers/pottery.jpg").read_bytes()
WEBHOOK_HEADERS, WEBHOOK_BODY = build_delivery("CHECKOUT.ORDER.APPROVED", {"id": "UNKNOWN"})

EMAIL_CODE = {"email": "{email}", "code": "{email_code}"}
APPLE_CREDENTIAL = {
    "identityToken": "{apple_identity_token}",
    "authorizationCode": "{apple_authorization_code}",
}
CHILD = {"nickname": "Leo", "birthYear": 2024}
ACTIVITY = {
    "title": "Clay Club",
    "openingHours": [{"weekday": 1, "opensAt": "09:00", "closesAt": "17:00"}],
} | POSITION
SESSION = {"startsAt": "2027-02-01T10:00:00Z", "endsAt": "2027-02-01T11:00:00Z", "capacity": 5}
SCHEDULE = {
    "weekdays": [1],
    "firstDate": "2027-02-01",
    "lastDate": "2027-02-08",
    "startTime": "10:00",
    "endTime": "11:00",
}
MESSAGE = {"clientMessageId": REQUEST_ID, "text": "Hello"}
POST = {"text": "Bring a change of clothes."}
COLLECTION = {
    "title": "Rainy days",
    "activityIds": ["{activity_id}"],
    "startsOn": "2027-01-01",
    "endsOn": "2027-02-01",
}
BEST_OF_LIST = COLLECTION | {"regionLat": CHICAGO.lat, "regionLng": CHICAGO.lng, "radiusKm": 25}
CAMPAIGN = COLLECTION | {"imageUrl": "{editor_photo_url}"}

DRAFT = {"activity_id": "{draft_id}"}
UNBOOKED_ACTIVITY = {"activity_id": "{unbooked_activity_id}"}
MEMBER_BOOKING = {"booking_id": "{member_booking_id}"}
UNREFUNDED_BOOKING = {"booking_id": "{unrefunded_booking_id}"}
WAITLISTED_SESSION = {"session_id": "{waitlisted_session_id}"}

SAMPLES = {
    "POST /auth/email/request": Sample(body={"email": "{email}"}),
    "POST /auth/email/verify": Sample(body=EMAIL_CODE),
    "POST /auth/apple": Sample(body=APPLE_CREDENTIAL),
    "POST /auth/refresh": Sample(body={"refreshToken": "{refresh_token}"}),
    "POST /auth/sign-out": Sample(body={"refreshToken": "{refresh_token}"}),
    "PATCH /me": Sample(body={"displayName": "Nora", "homeLat": 41.9, "homeLng": -87.6}),
    "POST /me/children": Sample(body=CHILD),
    "PUT /me/children/{child_id}": Sample(body=CHILD),
    "POST /me/device-tokens": Sample(body={"token": "phone", "platform": "ios"}),
    "PATCH /me/notification-settings": Sample(body={"plans": False}),
    "POST /delete-account": Sample(options={"data": {"email": "{email}"}}),
    "POST /delete-account/confirm": Sample(options={"data": EMAIL_CODE}),
    "GET /geo/resolve": Sample(query={"q": "Chicago"}),
    "GET /geo/suggestions": Sample(query={"q": "Chic"}),
    "GET /geo/nearest": Sample(query=POSITION),
    "GET /media/{photo_id}/{size}.jpg": Sample(path={"size": "card"}),
    "POST /media": Sample(options={"files": {"file": PHOTO}}),
    "GET /activities": Sample(query=POSITION),
    "GET /activities/count": Sample(query=POSITION),
    "GET /activities/clusters": Sample(query=POSITION | BOUNDS),
    "GET /activities/cards": Sample(query={"id": ["{activity_id}"]}),
    "GET /activities/nearest-places": Sample(query=POSITION),
    "GET /activities/today": Sample(query=POSITION),
    "GET /activities/suggestion": Sample(query=POSITION),
    "GET /highlights": Sample(query=POSITION),
    "POST /providers": Sample(body={"name": "Clay Studio"}),
    "PATCH /me/provider": Sample(body={"name": "Clay Studio"}),
    "POST /activities": Sample(body=ACTIVITY),
    "PATCH /activities/{activity_id}": Sample(body={"title": "Clay Club"}),
    "DELETE /activities/{activity_id}": Sample(path=DRAFT),
    "POST /activities/{activity_id}/publish": Sample(path=DRAFT),
    "POST /activities/{activity_id}/restore": Sample(path=DRAFT),
    "POST /activities/{activity_id}/unpublish": Sample(path=UNBOOKED_ACTIVITY),
    "POST /activities/{activity_id}/archive": Sample(path=UNBOOKED_ACTIVITY),
    "POST /activities/{activity_id}/sessions": Sample(body=SESSION),
    "POST /activities/{activity_id}/schedules/preview": Sample(body=SCHEDULE),
    "POST /activities/{activity_id}/schedules": Sample(body=SCHEDULE | {"capacity": 5}),
    "PATCH /sessions/{session_id}": Sample(body={"capacity": 5}),
    "DELETE /sessions/{session_id}": Sample(path={"session_id": "{unbooked_session_id}"}),
    "POST /sessions/{session_id}/cancel": Sample(body={"reason": "The pool is closed."}),
    "POST /sessions/{session_id}/messages": Sample(body=MESSAGE),
    "PUT /sessions/{session_id}/check-ins/{booking_id}": Sample(path=MEMBER_BOOKING),
    "DELETE /sessions/{session_id}/check-ins/{booking_id}": Sample(path=MEMBER_BOOKING),
    "POST /bookings": Sample(body={"sessionId": "{available_session_id}", "qty": 1}),
    "POST /bookings/{booking_id}/capture": Sample(path={"booking_id": "{approved_booking_id}"}),
    "POST /bookings/{booking_id}/accept": Sample(path={"booking_id": "{offer_id}"}, body={}),
    "POST /bookings/{booking_id}/move": Sample(body={"sessionId": "{available_session_id}"}),
    "POST /sessions/{session_id}/waitlist": Sample(
        path={"session_id": "{full_session_id}"}, body={"qty": 1}
    ),
    "GET /sessions/{session_id}/waitlist": Sample(path=WAITLISTED_SESSION),
    "DELETE /sessions/{session_id}/waitlist": Sample(path=WAITLISTED_SESSION),
    "GET /payments/return": Sample(query={"bookingId": "{booking_id}", "payment": "approved"}),
    "POST /payments/paypal-webhook": Sample(
        options={"headers": WEBHOOK_HEADERS, "content": WEBHOOK_BODY}
    ),
    "POST /blocks": Sample(body={"userId": "{user_id}"}),
    "DELETE /blocks/{user_id}": Sample(path={"user_id": "{blocked_user_id}"}),
    "POST /conversations": Sample(body={"userId": "{user_id}"}),
    "POST /conversations/{conversation_id}/read": Sample(body={"sequenceNumber": 1}),
    "POST /conversations/{conversation_id}/messages": Sample(body=MESSAGE),
    "GET /conversations/{conversation_id}/missed-messages": Sample(query={"after": 0}),
    "POST /plans": Sample(body={"title": "Zoo day"}),
    "PATCH /plans/{plan_id}": Sample(body={"title": "Zoo day"}),
    "GET /plans/invite-preview": Sample(query={"inviteCode": "{invite_code}"}),
    "POST /plans/join": Sample(body={"inviteCode": "{invite_code}"}),
    "POST /plans/{plan_id}/items": Sample(body={"activityId": "{activity_id}"}),
    "POST /plans/{plan_id}/comments": Sample(body={"text": "Count us in"}),
    "POST /activities/{activity_id}/reviews": Sample(
        path={"activity_id": "{other_activity_id}"}, body=POST | {"rating": 4}
    ),
    "GET /activities/{activity_id}/own-review": Sample(
        path={"activity_id": "{booked_activity_id}"}
    ),
    "PATCH /reviews/{review_id}": Sample(body=POST),
    "GET /ideas": Sample(query=POSITION),
    "POST /ideas": Sample(body=POST | POSITION | {"audience": "nearby"}),
    "PATCH /ideas/{idea_id}": Sample(body=POST),
    "POST /reports": Sample(body={"targetType": "user", "targetId": "{user_id}", "reason": "Spam"}),
    "POST /editor/users/{user_id}/restore": Sample(path={"user_id": "{suspended_user_id}"}),
    "POST /editor/lists": Sample(body=BEST_OF_LIST),
    "PUT /editor/lists/{list_id}": Sample(body=BEST_OF_LIST),
    "POST /editor/campaigns": Sample(body=CAMPAIGN),
    "PUT /editor/campaigns/{campaign_id}": Sample(body=CAMPAIGN),
    "POST /editor/failed-refunds/{booking_id}/retry": Sample(path=UNREFUNDED_BOOKING),
    "POST /editor/failed-refunds/{booking_id}/settle": Sample(path=UNREFUNDED_BOOKING),
    "GET /legal/{document}": Sample(path={"document": "terms"}),
    "GET /links/invites/{code}": Sample(path={"code": "{invite_code}"}),
    "GET /links/{link}": Sample(path={"link": "activities/{activity_id}"}),
    "GET /static/{path}": Sample(path={"path": "site.css"}),
}


def get_sample(route):
    return SAMPLES.get(route, Sample())
