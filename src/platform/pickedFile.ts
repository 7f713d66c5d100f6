/** A file that the user chose. Its size is known before it is read, so that a huge one can be refused at once. */
export interface PickedFile {
  name: string;
  size: number;
  read: () => Promise<Uint8Array>;
}
