from fastapi import APIRouter, WebSocket

from puddlehop.accounts.dependencies import AppTokenSigner
from puddlehop.dependencies import PublicUrl
from puddlehop.realtime.endpoint import serve_socket
from puddlehop.realtime.frames import ClientFrame, ServerFrame

router = APIRouter()
# OpenAPI cannot describe a WebSocket. Its `webhooks` section adds the schemas without a route.
frame_documentation = APIRouter()


@router.websocket("/ws")
async def open_socket(websocket: WebSocket, signer: AppTokenSigner, public_url: PublicUrl) -> None:
    await serve_socket(websocket, signer, public_url)


@frame_documentation.post("ws", response_model=ServerFrame, operation_id="exchangeFrames")
def exchange_frames(frame: ClientFrame) -> None:
    """The frames of the WebSocket at /ws: the request is the app's, the response the server's."""
