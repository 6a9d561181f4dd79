// A list may have no end, so Tab visits one of its rows and goes on. Arrow keys move among them.

const ROW = '[data-row]';
export const CONTROL =
  'a[href], button:enabled, input, textarea, [tabindex="0"]:not([aria-disabled=true])';

const indexOf = (row: HTMLElement): number => Number(row.dataset.row);

function targetOf(row: HTMLElement): HTMLElement | null {
  return row.querySelector('[data-row-target]') ?? row.querySelector(CONTROL);
}

function rowsOf(list: Element): HTMLElement[] {
  return [...list.querySelectorAll<HTMLElement>(`:scope > ${ROW}`)]
    .filter(targetOf)
    .sort((a, b) => indexOf(a) - indexOf(b));
}

function isInView(row: HTMLElement): boolean {
  const { left, top, width, height } = row.getBoundingClientRect();
  return row.contains(document.elementFromPoint(left + width / 2, top + height / 2));
}

/** Where Tab enters: at the open room, at a conversation's newest message, or else at the top. */
function entranceOf(rows: HTMLElement[]): HTMLElement | undefined {
  const inView = rows.filter(isInView);
  const current = inView.find((row) =>
    row.querySelector('[aria-current=page], [aria-current=true]'),
  );
  const end = rows[0]?.closest('[role=log]') ? -1 : 0;
  return current ?? inView.at(end) ?? rows.at(end);
}

/** Hides rows from the browser for the moment in which it picks the next control. */
export function skipOtherRows(focused: Element): void {
  const lists = new Set(
    [...document.querySelectorAll(ROW)].flatMap((row) => row.parentElement ?? []),
  );
  const skipped = [...lists].map(rowsOf).flatMap((rows) => {
    const kept = rows.find((row) => row.contains(focused)) ?? entranceOf(rows);
    return rows.filter((row) => row !== kept);
  });
  for (const row of skipped) row.inert = true;
  const stop = new AbortController();
  const restore = (): void => {
    stop.abort();
    for (const row of skipped) row.inert = false;
  };
  addEventListener('focusin', restore, { signal: stop.signal });
  setTimeout(restore);
}

const ARROWS: Record<string, { step: number; sideways: boolean }> = {
  ArrowUp: { step: -1, sideways: false },
  ArrowDown: { step: 1, sideways: false },
  ArrowLeft: { step: -1, sideways: true },
  ArrowRight: { step: 1, sideways: true },
};

/** Says whether the key moved the focus. At the last row drawn it did not, and the list scrolls. */
export function moveByArrow(focused: Element, key: string): boolean {
  const arrow = ARROWS[key];
  const row = focused.closest<HTMLElement>(ROW);
  if (!arrow || !row?.parentElement) return false;
  const rows = rowsOf(row.parentElement).filter((other) =>
    arrow.sideways ? other.offsetTop === row.offsetTop : other.offsetLeft === row.offsetLeft,
  );
  const next = rows[rows.indexOf(row) + arrow.step];
  if (!next) return false;
  targetOf(next)?.focus({ preventScroll: true });
  next.scrollIntoView({ block: 'nearest' });
  return true;
}
