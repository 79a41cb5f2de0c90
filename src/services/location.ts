export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Location {
  /** Never prompts or rejects: null without permission or a fix within a few seconds. */
  getCoordinates(): Promise<Coordinates | null>;
}
