import type { PickedFile } from '@plimsoll/interchange';

export type { PickedFile };

export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Files {
  /** Empty when the trainee closes the picker. */
  pick(): Promise<PickedFile[]>;
  /** Resolves when the share sheet closes, whether or not the file went anywhere. */
  share(file: OutgoingFile): Promise<void>;
  /** Removes the app's copies of picked and shared files. */
  removeCopies(): void;
}
