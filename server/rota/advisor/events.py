"""The advisor's WebSocket events."""

from rota.advisor.safety import needs_safety_reply
from rota.advisor.schemas import Question
from rota.advisor.service import answer_question
from rota.errors import ConflictError
from rota.sockets.connection import EventHandler, Frame, SocketConnection

NAMESPACE = "advisor"


async def stream_answer(connection: SocketConnection, question: Question) -> None:
    async def send_delta(text: str) -> None:
        await connection.send_frame({"type": "advisor.delta", "text": text})

    answer = await answer_question(
        connection.resources.session_factory,
        connection.resources.integrations.language_model,
        connection.user_id,
        question,
        send_delta,
    )
    await connection.send_frame({"type": "advisor.done", **answer.model_dump(mode="json")})


async def handle_send(connection: SocketConnection, frame: Frame) -> None:
    """Start a reply. Only a message that needs the safety reply interrupts a running one."""
    question = Question.model_validate(frame)
    if connection.has_running_task(NAMESPACE) and not needs_safety_reply(question.text):
        raise ConflictError("advisor_busy", "A reply is already streaming on this socket.")
    await connection.start_task(NAMESPACE, stream_answer(connection, question))


EVENT_HANDLERS: dict[str, EventHandler] = {"advisor.send": handle_send}
