import pLimit, { type LimitFunction } from 'p-limit';

const AT_ONCE = 4;

const turns = new Map<string, { limit: LimitFunction; uploads: number }>();

/**
 * An upload is held in memory until it is dealt with, and an account may send hundreds within its
 * rate. So each sender's go a few at a time, and the rest wait unread on the network.
 */
export async function inUploadTurn<Result>(
  sender: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const turn = turns.get(sender) ?? { limit: pLimit(AT_ONCE), uploads: 0 };
  turns.set(sender, turn);
  turn.uploads++;
  try {
    return await turn.limit(work);
  } finally {
    if (--turn.uploads === 0) turns.delete(sender);
  }
}
