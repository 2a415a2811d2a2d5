import type {ComponentType} from 'react';

import type {Appearance} from '../models/settings';
import type {Timestamp} from '../models/time';
import type {PaperSize} from './pageLayout';

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlConnection {
  /** Runs one statement, which must start with its verb. Rejects with `Error`. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  /** Opens or creates the database. Never deletes or replaces a damaged one. */
  open(): Promise<SqlConnection>;
  /** Lists the existing database, journal and WAL files. */
  listFilePaths(): Promise<string[]>;
}

/** All paths are absolute, unencoded and without a `file://` scheme. */
export interface FileSystem {
  /** Persistent. Its path can change between launches. */
  readonly photoDirectory: string;
  /** Owned by the app and emptied at startup. */
  readonly temporaryDirectory: string;
  /** Returns the URI under which an image component loads `path`. */
  getUri(path: string): string;
  /** Also creates missing parents. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
  /** Returns the size in bytes, or null when the file does not exist. */
  getFileSize(path: string): Promise<number | null>;
  /** Returns lower-case hexadecimal. The file does not pass through JavaScript. */
  getSha256(path: string): Promise<string>;
  /** Returns the available storage in bytes. */
  getFreeSpace(): Promise<number>;
  /** Replaces an existing file. Leaves no partial file after a failure. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Rejects invalid UTF-8, and keeps a byte-order mark. */
  readText(path: string): Promise<string>;
  readBase64(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  writeBase64(path: string, base64: string): Promise<void>;
}

/** `unavailable` means that the device has no camera. */
export type CameraPermission = 'granted' | 'denied' | 'unavailable';

export interface PickedPhoto {
  /** A temporary file that the caller deletes. */
  path: string;
  source: 'camera' | 'gallery';
  /** The file name that the user knows, where the system reveals it. */
  name: string | null;
}

export interface Camera {
  /** Never prompts. */
  getPermission(): Promise<CameraPermission>;
  /** Prompts if the system still allows it. */
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** Returns one photo, or none on cancel. */
  takePhoto(): Promise<PickedPhoto[]>;
  /** Returns unchanged copies of the selected photos, or none on cancel. */
  chooseFromGallery(): Promise<PickedPhoto[]>;
}

export interface ResizeOptions {
  /** Upper limit of the longest side, in pixels. */
  maxSide: number;
  /** JPEG quality from 0 to 100. */
  quality: number;
}

export interface ImageResizer {
  /**
   * Writes an upright JPEG without metadata and never upscales. Returns a
   * temporary file that the caller deletes.
   */
  resizeImage(path: string, options: ResizeOptions): Promise<string>;
}

/** Neither method reports whether the user sent anything. */
export interface Sharing {
  shareText(message: string): Promise<void>;
  shareFile(path: string, mimeType: string): Promise<void>;
}

export interface Printer {
  /**
   * Sets the page size and margin, which `html` must not. Returns a temporary
   * file that the caller deletes.
   */
  printToPdf(html: string, paperSize: PaperSize): Promise<string>;
}

/** Receives the completed fraction, from 0 to 1. Throws to stop the work. */
export type ProgressListener = (fraction: number) => void;

export interface ArchiveEntry {
  /** As stored in the archive. */
  path: string;
  uncompressedSize: number;
  isDirectory: boolean;
}

export interface Archiver {
  /** Entry paths are relative to `sourceDirectory`. */
  zipDirectory(
    sourceDirectory: string,
    archivePath: string,
    onProgress: ProgressListener,
  ): Promise<void>;
  /** Rejects when `archivePath` is not a readable zip file. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /** Unpacks `entryPaths`, by default all. Rejects at an entry with a wrong CRC. */
  unzipArchive(
    archivePath: string,
    outputDirectory: string,
    onProgress: ProgressListener,
    entryPaths?: string[],
  ): Promise<void>;
}

export interface FileDialogs {
  /** Offers `path` under its file name. Returns false on cancel. */
  saveFile(path: string, mimeType: string): Promise<boolean>;
  /** Returns a temporary copy that the caller deletes, or null on cancel. */
  pickFile(): Promise<string | null>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** A `CalendarDate` or a `TimeOfDay`, according to `mode`. */
  value: string;
  locale: string;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onChange(value: string): void;
  /** Called only by a `dialog` picker. */
  onCancel(): void;
}

export interface DateTimePicker {
  /**
   * A `dialog` picker opens on mount and calls `onChange` or `onCancel` once.
   * An `inline` picker needs a container and calls `onChange` on each change.
   */
  readonly presentation: 'dialog' | 'inline';
  readonly Component: ComponentType<DateTimePickerProps>;
}

export interface Haptics {
  /** Never throws. */
  playConfirmation(): void;
}

export interface DisclaimerFlag {
  isSet(): Promise<boolean>;
  set(): Promise<void>;
}

export interface DeviceLocale {
  /** BCP 47 tags, in the user's order of preference. */
  getLanguageTags(): string[];
  /** The ISO 3166 code of the phone's region, such as `US`. */
  getRegion(): string;
  uses24HourClock(): boolean;
}

export interface Clock {
  getTimestamp(): Timestamp;
}

export interface BackButton {
  /** The newest listener alone receives Back. Returns its unsubscribe function. */
  addListener(listener: () => void): () => void;
}

/** Everything that touches the device. Each entry point passes its own. */
export interface Services {
  database: DatabaseDriver;
  files: FileSystem;
  camera: Camera;
  imageResizer: ImageResizer;
  sharing: Sharing;
  printer: Printer;
  archiver: Archiver;
  fileDialogs: FileDialogs;
  dateTimePicker: DateTimePicker;
  haptics: Haptics;
  disclaimerFlag: DisclaimerFlag;
  locale: DeviceLocale;
  clock: Clock;
  backButton: BackButton;
  /** Returns a random UUID. */
  generateId(): string;
  /** Receives every error that is neither shown to the user nor rethrown. */
  logError(operation: string, error: unknown): void;
  hideLaunchScreen(): void;
  /** Makes system dialogs and the keyboard follow the appearance setting. */
  setNativeAppearance(appearance: Appearance): void;
}
