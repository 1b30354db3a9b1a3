from uuid import UUID

from puddlehop.schemas import RequestModel


class NewBlock(RequestModel):
    user_id: UUID
