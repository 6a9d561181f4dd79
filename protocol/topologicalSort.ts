/**
 * Puts every node after those of its parents that are among `nodes`, and otherwise the smallest
 * first. Nodes on a cycle are left out.
 */
export function topologicalSort(
  nodes: Iterable<string>,
  parentsOf: (node: string) => string[],
  compare: (left: string, right: string) => number,
): string[] {
  const sorted = [...nodes].sort(compare);
  const entries = new Map(
    sorted.map((node, rank) => [node, { node, rank, waitsFor: 0, children: [] as string[] }]),
  );
  for (const entry of entries.values()) {
    for (const parent of new Set(parentsOf(entry.node))) {
      if (entries.get(parent)?.children.push(entry.node)) entry.waitsFor++;
    }
  }

  // Largest first, so that the next is taken from the end.
  const ready = [...entries.values()].filter(({ waitsFor }) => waitsFor === 0).reverse();
  const order: string[] = [];
  for (let next = ready.pop(); next; next = ready.pop()) {
    order.push(next.node);
    for (const child of next.children.flatMap((node) => entries.get(node) ?? [])) {
      if (--child.waitsFor > 0) continue;
      ready.splice(ready.findLastIndex(({ rank }) => rank > child.rank) + 1, 0, child);
    }
  }
  return order;
}
