from rota.sockets.connection import EventHandler

EVENT_HANDLERS: dict[str, EventHandler] = {}
