const API_PORT = 3000;

export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${API_PORT}`;
}
