/** A `matrix:` link from another app names no route, so it is offered in Join by address. */
export function redirectSystemPath({ path }: { path: string }): string {
  return /^matrix:/i.test(path) ? `/join?address=${encodeURIComponent(path)}` : path;
}
