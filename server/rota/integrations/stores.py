from dataclasses import dataclass


@dataclass
class Stores: ...


def create_stores() -> Stores:
    return Stores()
