"""Reading a client's frame, and building the error frame that answers it."""

from pydantic import ValidationError
from starlette.types import Message as AsgiMessage

from puddlehop.errors import ApiError, InvalidRequestError
from puddlehop.realtime.frames import AnyClientFrame, ClientFrame, ErrorFrame, FrameReference


class InvalidFrameError(InvalidRequestError):
    code = "invalid_frame"


def parse_frame(received: AsgiMessage) -> AnyClientFrame:
    if received.get("text") is None:
        raise InvalidFrameError("frame must be text, got binary data")
    try:
        return ClientFrame.model_validate_json(received["text"]).root
    except ValidationError as error:
        # `loc` starts with the frame's type.
        problems = [
            f"{'.'.join(map(str, detail['loc'][1:])) or 'frame'}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise InvalidFrameError("; ".join(problems)) from None


def build_error_frame(error: ApiError, received: AsgiMessage | None = None) -> ErrorFrame:
    try:
        reference = FrameReference.model_validate_json((received or {}).get("text") or "")
    except ValidationError:
        reference = FrameReference()
    return ErrorFrame(**dict(reference), code=error.code, message=str(error))
