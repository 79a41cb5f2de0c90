export interface Cryptography {
  createUuid(): string;
  /** Lower-case hex of `byteCount` secure random bytes. */
  createRandomHex(byteCount: number): string;
  /** Lower-case hex SHA-256 of the UTF-8 bytes of `text`. */
  computeSha256(text: string): Promise<string>;
}
