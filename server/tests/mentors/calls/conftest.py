"""The student connects to the shared app, and the mentor to a second app on the same database."""

import asyncio
import json
from contextlib import suppress
from dataclasses import dataclass

import pytest
from websockets import ConnectionClosed

from dev.fakes.ice import DirectIceProvider
from dev.fakes.mailer import RecordingMailer
from dev.serving import serve_app
from rota.app import create_app
from rota.bookings.models import Booking
from rota.integrations.container import Integrations

RECEIVE_TIMEOUT_SECONDS = 20


class CallClient:
    def __init__(self, socket):
        self.socket = socket

    async def send_frame(self, frame_type, **properties):
        await self.socket.send(json.dumps({"type": frame_type, **properties}))

    async def send_signal(self, negotiation_id, data):
        await self.send_frame("call.signal", negotiationId=negotiation_id, data=data)

    async def receive_frame(self):
        return json.loads(await asyncio.wait_for(self.socket.recv(), RECEIVE_TIMEOUT_SECONDS))

    async def join_room(self, room_id):
        await self.send_frame("call.join", roomId=str(room_id))
        return await self.receive_frame()

    async def wait_for_peer(self):
        """Return the id of the next negotiation in which the peer is present."""
        while True:
            frame = await self.receive_frame()
            if frame["isPresent"]:
                return frame["negotiationId"]

    async def leave_room(self):
        """Leave, and wait until the server has handled every frame of this socket."""
        await self.send_frame("call.leave")
        # Frames are handled in order, and an unknown type always gets a reply.
        await self.send_frame("unknown")
        while (await self.receive_frame())["type"] != "error":
            pass


@dataclass
class ConnectedCall:
    booking: Booking
    student: CallClient
    mentor: CallClient
    negotiation_id: str


@pytest.fixture(scope="module")
async def second_server_url(base_settings):
    integrations = Integrations(mailer=RecordingMailer(), ice_provider=DirectIceProvider())
    app = create_app(base_settings, integrations, jobs=())
    async with app.router.lifespan_context(app), serve_app(app) as url:
        yield url


@pytest.fixture
async def connect_client(open_socket):
    clients = []

    async def create_client(api_client, **options):
        clients.append(CallClient(await open_socket(api_client, **options)))
        return clients[-1]

    yield create_client
    # Otherwise the server writes the leave while the next test empties the tables.
    for client in clients:
        with suppress(ConnectionClosed):
            await client.leave_room()


@pytest.fixture
async def student_client(connect_client, pass_holder):
    return await connect_client(pass_holder)


@pytest.fixture
async def mentor_client(connect_client, mentor, second_server_url):
    return await connect_client(mentor, base_url=second_server_url)


@pytest.fixture
async def open_booking(schedule_call):
    return await schedule_call(4)


@pytest.fixture
async def call(open_booking, student_client, mentor_client):
    await student_client.join_room(open_booking.id)
    await mentor_client.join_room(open_booking.id)
    await student_client.wait_for_peer()
    negotiation_id = await mentor_client.wait_for_peer()
    return ConnectedCall(open_booking, student_client, mentor_client, negotiation_id)
