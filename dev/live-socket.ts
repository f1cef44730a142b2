import { type AuthenticationFrame, LIVE_PATH, type LiveEvent } from '@sis/contract/live';
import { WebSocket } from 'undici';

/** Connects to the server at `origin` over TCP, and resolves once the socket is ready. */
export function openLiveSocket(
  origin: string,
  frame: AuthenticationFrame,
  onEvent: (event: LiveEvent) => void,
): Promise<WebSocket> {
  const socket = new WebSocket(origin.replace(/^http/, 'ws') + LIVE_PATH);
  return new Promise((resolve, reject) => {
    socket.onopen = () => socket.send(JSON.stringify(frame));
    socket.onclose = ({ code }) =>
      reject(new Error(`The socket to ${origin} closed with code ${code}`));
    socket.onmessage = ({ data }) => {
      const event: LiveEvent = JSON.parse(data);
      if (event.type === 'ready') {
        resolve(socket);
      }
      onEvent(event);
    };
  });
}
