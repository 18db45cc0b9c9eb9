/** A WebSocket class whose server answers each frame type with the frames of `replies[type](frame)`. */
export function createFakeSocketServer(replyOverrides) {
  const server = {
    sockets: [],
    frames: [],
    replies: { auth: () => [{ type: 'auth.ok' }], ...replyOverrides },
  };

  server.WebSocket = class {
    constructor() {
      server.sockets.push(this);
      setTimeout(() => this.onopen?.());
    }

    send(text) {
      const frame = JSON.parse(text);
      server.frames.push(frame);
      setTimeout(() => server.replies[frame.type]?.(frame).forEach(server.emitFrame));
    }

    close() {
      this.isClosed = true;
    }
  };
  server.emitFrame = (frame) => server.sockets.at(-1).onmessage?.({ data: JSON.stringify(frame) });
  server.closeSocket = (code = 1006) => server.sockets.at(-1).onclose({ code });
  server.listFrames = (type) => server.frames.filter((frame) => frame.type === type);
  return server;
}
