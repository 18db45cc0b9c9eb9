from typing import Protocol


class IceProvider(Protocol): ...


def create_ice_provider() -> IceProvider | None:
    return None
