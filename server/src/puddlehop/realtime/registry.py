"""The sockets of this process, by user and by subscribed plan."""

from uuid import UUID

from puddlehop.realtime.connection import CloseCode, Connection


class ConnectionIndex:
    def __init__(self) -> None:
        self.connections: dict[UUID, set[Connection]] = {}

    def add(self, key: UUID, connection: Connection) -> None:
        self.connections.setdefault(key, set()).add(connection)

    def remove(self, key: UUID, connection: Connection) -> None:
        self.connections[key].remove(connection)
        if not self.connections[key]:
            del self.connections[key]

    def list_open(self, key: UUID) -> list[Connection]:
        connections = self.connections.get(key, ())
        return [connection for connection in connections if not connection.is_closed]


class ConnectionRegistry:
    def __init__(self) -> None:
        self.by_user = ConnectionIndex()
        self.by_plan = ConnectionIndex()

    def add_connection(self, connection: Connection) -> None:
        self.by_user.add(connection.user_id, connection)

    def remove_connection(self, connection: Connection) -> None:
        for plan_id in list(connection.plan_ids):
            self.unsubscribe(connection, plan_id)
        self.by_user.remove(connection.user_id, connection)

    def subscribe(self, connection: Connection, plan_id: UUID) -> None:
        connection.plan_ids.add(plan_id)
        self.by_plan.add(plan_id, connection)

    def unsubscribe(self, connection: Connection, plan_id: UUID) -> None:
        connection.plan_ids.remove(plan_id)
        self.by_plan.remove(plan_id, connection)

    def close_all(self, code: CloseCode) -> None:
        for connections in self.by_user.connections.values():
            for connection in connections:
                connection.close(code)
