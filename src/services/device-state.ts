type Unsubscribe = () => void;

export interface Network {
  /** True until the system reports otherwise. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppState {
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}

export interface Installation {
  /** Stable for this device, across a reinstall where the platform allows it. */
  getId(): Promise<string>;
}

export interface BackgroundTask {
  /** Call while the bundle loads: the system can start the app without mounting a view. */
  register(task: () => Promise<void>): Promise<void>;
}
