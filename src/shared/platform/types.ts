import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import type { AppSchema } from '@nozbe/watermelondb/Schema';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { ComponentType } from 'react';
import type { FilePickResult, FileStorage, LocalFile } from './files';
import type { PinnedTransport } from './transport';
import type { FileWebViewProps, PdfViewProps, SignInWebViewProps } from './views';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DatabaseOptions {
  schema: AppSchema;
  migrations: SchemaMigrations;
}

/** Everything that only a phone provides. The entry point passes an implementation to `App`. */
export interface PlatformServices {
  appVersion: string;
  secureStorage: KeyValueStorage;
  preferenceStorage: KeyValueStorage;
  transport: PinnedTransport;
  fileStorage: FileStorage;
  createDatabaseAdapter(options: DatabaseOptions): Promise<DatabaseAdapter>;
  getSecureRandomBytes(byteCount: number): Uint8Array;
  /** Returns BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /**
   * Reports whether any network is attached, with or without internet access: once
   * after subscribing, then on each change. Returns the function that unsubscribes.
   */
  subscribeToNetwork(listener: (isConnected: boolean) => void): () => void;
  pickFile(): Promise<FilePickResult>;
  /** Opens the share sheet with the file named `file.fileName`. Resolves also when the user cancels. */
  shareFile(file: LocalFile): Promise<void>;
  openSystemSettings(): Promise<void>;
  PdfView: ComponentType<PdfViewProps>;
  FileWebView: ComponentType<FileWebViewProps>;
  SignInWebView: ComponentType<SignInWebViewProps>;
  /** Whether FileWebView renders Office files, which Android's WebView does not. */
  canRenderOfficeFiles: boolean;
}
