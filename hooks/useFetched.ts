import useSWR, { type SWRResponse } from 'swr';
import { useSession } from './useSession';

/** Something that only the server knows, and sync does not bring. `key` names it in the cache. */
export function useFetched<Data>(key: string[], fetch: () => Promise<Data>): SWRResponse<Data> {
  return useSWR([useSession().storageId, ...key], fetch, { dedupingInterval: 0 });
}
