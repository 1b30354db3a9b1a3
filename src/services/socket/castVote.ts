import { ApiError } from '../httpClient';
import type { SocketClient } from './SocketClient';

export interface Vote {
  planItemId: string;
  userId: string;
  voted: boolean;
}

export const VOTE_TIMEOUT_MS = 10_000;

/** Sends `vote.cast`, again after a reconnect, and resolves once a `vote.updated` reflects it. */
export function castVote(socket: SocketClient, { planItemId, userId, voted }: Vote): Promise<void> {
  return new Promise((resolve, reject) => {
    const sendVote = () => socket.send({ type: 'vote.cast', planItemId, voted });
    const timeoutId = setTimeout(() => {
      stopWaiting();
      // The connection may be dead. A new one refetches the plan, which shows the stored votes.
      socket.reconnect();
      reject(new ApiError({ code: 'timeout' }));
    }, VOTE_TIMEOUT_MS);
    const unsubscribe = socket.subscribeToFrames((frame) => {
      if (frame.type === 'auth.accepted') {
        sendVote();
      } else if (frame.type === 'error' && frame.planItemId === planItemId) {
        stopWaiting();
        reject(new ApiError(frame));
      } else if (
        frame.type === 'vote.updated' &&
        frame.planItemId === planItemId &&
        frame.votes.includes(userId) === voted
      ) {
        stopWaiting();
        resolve();
      }
    });

    function stopWaiting() {
      clearTimeout(timeoutId);
      unsubscribe();
    }

    sendVote();
  });
}
