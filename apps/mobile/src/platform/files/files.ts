export type PickedFile = {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
};

export type SharedFile = { name: string; mimeType: string; bytes: Uint8Array };

export type Files = {
  /** Opens the system's file picker. Returns null when the student cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Opens the share sheet. */
  shareFile: (file: SharedFile) => Promise<void>;
};
