export interface NetworkState {
  /** Only a hint: a server on the local network works while the phone says "no internet". */
  connected: boolean;
  metered: boolean;
}

export interface Network {
  /** Calls back with the present state, and again on every change. */
  watch(listener: (state: NetworkState) => void): () => void;
}
