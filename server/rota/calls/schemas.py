"""The `call.*` socket frames."""

import json
from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from pydantic import field_validator

from rota.integrations.turn import IceConfiguration
from rota.schemas import ApiModel
from rota.users.models import Role

EndReason = Literal["finished", "no_show", "cancelled"]


class JoinFrame(ApiModel):
    room_id: UUID


class JoinedFrame(IceConfiguration):
    type: Literal["call.joined"] = "call.joined"
    role: Role
    ends_at: datetime


class PeerFrame(ApiModel):
    type: Literal["call.peer"] = "call.peer"
    is_present: bool
    negotiation_id: UUID


class SignalFrame(ApiModel):
    type: Literal["call.signal"] = "call.signal"
    negotiation_id: UUID
    data: dict[str, Any]

    @field_validator("data")
    @classmethod
    def reject_non_finite_numbers(cls, data: dict[str, Any]) -> dict[str, Any]:
        json.dumps(data, allow_nan=False)
        return data


class EndedFrame(ApiModel):
    type: Literal["call.ended"] = "call.ended"
    reason: EndReason
