import type { Component } from 'react';

export interface Sharing {
  shareText(message: string): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface ViewSnapshot {
  /** Returns the URI of a temporary PNG. Android requires `collapsable={false}` on `view`. */
  captureView(view: Component): Promise<string>;
}
