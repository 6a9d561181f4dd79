/**
 * Beside a call's ciphertext, as a server would otherwise take it for a message: `start` on what
 * begins a call, and `signal` on all that follows.
 */
export const CALL_MARK = 'chat.parley.call';
