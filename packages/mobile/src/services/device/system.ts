// Interfaces of the operating system's share sheet, clipboard, photo picker and other apps.
import type { GeoPoint } from '../../helpers/geometry';

export interface ShareAdapter {
  /** Opens the share sheet. Resolves when the user dismisses it, too. */
  shareLink(content: { message: string; url: string }): Promise<void>;
}

export interface ClipboardAdapter {
  copyText(text: string): void;
}

/** A file in the shape that React Native's FormData uploads. */
export interface Photo {
  uri: string;
  name: string;
  type: string;
}

export type PhotoResult =
  | { status: 'picked'; photo: Photo; sizeBytes: number }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface PhotoAdapter {
  /** The photo is scaled down so that neither side exceeds `maxSidePixels`. */
  pickPhoto(options: { source: 'camera' | 'library'; maxSidePixels: number }): Promise<PhotoResult>;
  /** Appends the photo to a multipart body as the file part `fieldName`. */
  appendToFormData(formData: FormData, fieldName: string, photo: Photo): Promise<void>;
}

/** Each method rejects when no installed app handles the request. */
export interface LinksAdapter {
  openDialer(phoneNumber: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openNavigation(destination: GeoPoint): Promise<void>;
  openSettings(): Promise<void>;
}
