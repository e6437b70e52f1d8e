import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import type { ApiClient } from '../../dev/apiClient.js';

/** Opens a socket for the session and collects its frames until the test ends. */
export async function openSocket(api: ApiClient, serverUrl = api.url) {
  const { token } = await api.call('POST', '/socket-tickets');
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/ws?token=${token}`);
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data.toString())));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());

  /** Sends a command and resolves with its acknowledgement. */
  function sendCommand(type: string, body: unknown, id = randomUUID()) {
    const firstIndex = frames.length;
    socket.send(JSON.stringify({ type, id, body }));
    return vi.waitUntil(() => frames.slice(firstIndex).find((frame) => frame.id === id), {
      timeout: 10_000,
      interval: 5,
    });
  }

  return { socket, frames, token, sendCommand };
}
