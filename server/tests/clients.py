from httpx import ASGITransport, AsyncClient

from puddlehop.accounts.auth_sessions import authenticate_access_token, start_auth_session
from puddlehop.accounts.tokens import TokenSigner

BASE_URL = "http://api.test"


class UserClient(AsyncClient):
    """A signed-in API client. Like the app, it keeps its access token fresh as the clock moves."""

    def __init__(self, app, user, auth_session, refresh_token):
        super().__init__(transport=ASGITransport(app), base_url=BASE_URL, auth=self.add_token)
        self.app_state = app.state
        self.auth_session = auth_session
        self.refresh_token = refresh_token
        self.user = user
        self.user_id = user.id

    @property
    def access_token(self):
        signer = TokenSigner(self.app_state.settings.jwt_secret)
        return signer.encode_access_token(self.auth_session, self.app_state.adapters.clock.now())

    def add_token(self, request):
        request.headers["Authorization"] = f"Bearer {self.access_token}"
        return request


async def sign_in_user(app, database, user):
    signer, now = TokenSigner(app.state.settings.jwt_secret), app.state.adapters.clock.now()
    sign_in = await start_auth_session(database, signer, user, now)
    auth_session = await authenticate_access_token(database, signer, sign_in.access_token, now)
    await database.commit()
    return UserClient(app, user, auth_session, sign_in.refresh_token)
