import { useSyncExternalStore } from 'react';

const measure = (): number => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

let scale = measure();
// No event tells of a new font size, but the user comes back from the browser's settings.
addEventListener('focus', () => (scale = measure()));

function subscribe(onChange: () => void): () => void {
  addEventListener('focus', onChange);
  return () => removeEventListener('focus', onChange);
}

export function useTextScale(): number {
  return useSyncExternalStore(subscribe, () => scale);
}
