from datetime import datetime

from rota.integrations.turn import IceConfiguration


class DirectIceProvider:
    """Lets two peers on one network connect without a TURN server."""

    def create_configuration(self, user_id: str, expires_at: datetime) -> IceConfiguration:
        return IceConfiguration(ice_servers=[], ice_transport_policy="all")
