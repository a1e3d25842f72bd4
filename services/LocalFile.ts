/** A file on the device, in the shape that a multipart upload takes. */
export interface LocalFile {
  uri: string;
  name: string;
  type: string;
  /** Bytes, where the system tells. */
  size: number | null;
}
