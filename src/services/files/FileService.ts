export interface FileDescription {
  name: string;
  mimeType: string;
}

/** Hands files to the system's share sheet. Each is written to a temporary directory first. */
export interface FileService {
  /** Downloads straight to disk, so the file may be larger than memory. */
  shareDownload(
    source: { uri: string; headers: Record<string, string> },
    file: FileDescription,
  ): Promise<void>;
  shareContent(content: string | Uint8Array<ArrayBuffer>, file: FileDescription): Promise<void>;
  /** Lays `html` out on A4 pages. */
  sharePdf(html: string, name: string): Promise<void>;
  /** Opens the system's print dialog. Cancelling it is not an error. */
  print(html: string): Promise<void>;
  /** Deletes the temporary files. */
  clear(): Promise<void>;
}
