export interface PickedFile {
  blob: Blob;
  name: string;
  mimetype?: string;
}
