export interface FileViewProps {
  uri: string;
  name: string;
  /** The device cannot show this file. */
  onError: () => void;
}
