export interface PickedDocument {
  name: string;
  /** Ready for an upload's `file`. */
  file: Blob;
}
