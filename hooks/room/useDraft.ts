import { useEffect, useRef, useState } from 'react';
import { useSession } from '@/hooks/useSession';

const SAVE_AFTER_MS = 300;

/** The room's unsent text, stored shortly after each change and on leaving. */
export function useDraft(roomId: string): [string, (text: string) => void] {
  const session = useSession();
  const [text, setText] = useState(() => session.rooms.get(roomId)?.draft ?? '');
  const unsaved = useRef<{ timer: ReturnType<typeof setTimeout>; save: () => void }>(undefined);

  useEffect(() => () => unsaved.current?.save(), []);

  const change = (next: string): void => {
    setText(next);
    clearTimeout(unsaved.current?.timer);
    const save = (): void => {
      clearTimeout(unsaved.current?.timer);
      unsaved.current = undefined;
      session.background(session.rooms.setDraft(roomId, next));
    };
    // Cleared at once, or a reload just after sending would bring the message back.
    if (next === '') save();
    else unsaved.current = { timer: setTimeout(save, SAVE_AFTER_MS), save };
  };
  return [text, change];
}
