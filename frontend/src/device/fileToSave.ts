export interface FileToSave {
  name: string;
  mediaType: string;
  content: string | Uint8Array<ArrayBuffer>;
}
