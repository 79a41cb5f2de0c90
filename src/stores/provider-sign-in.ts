import { type ApiClient, readData } from '@/api/client';
import { AppError } from '@/api/errors';
import type { AuthProvider, ServerSession } from '@/api/types';
import type { DataServices } from '@/sync/context';

const VERIFIER_BYTE_COUNT = 32;

function convertHexToBase64Url(hex: string): string {
  const bytes = (hex.match(/../g) ?? []).map((digits) => parseInt(digits, 16));
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

/** The authorization code flow with PKCE. Resolves to null when the user cancels. */
export async function requestProviderSession(
  client: ApiClient,
  { cryptography, authBrowser }: DataServices,
  provider: AuthProvider,
): Promise<ServerSession | null> {
  const params = { path: { provider } };
  const codeVerifier = cryptography.createRandomHex(VERIFIER_BYTE_COUNT);
  const codeChallenge = convertHexToBase64Url(await cryptography.computeSha256(codeVerifier));
  const { authorizationUrl, state } = await readData(
    client.POST('/auth/{provider}/start', { params, body: { codeChallenge } }),
  );

  const redirectUrl = await authBrowser.openSession(authorizationUrl);
  if (redirectUrl === null) return null;
  const { searchParams } = new URL(redirectUrl);
  if (searchParams.get('error') === 'cancelled') return null;
  const code = searchParams.get('code');
  if (code === null || searchParams.get('state') !== state) {
    throw new AppError(
      'provider_refused',
      `provider ${provider} returned no code for this attempt`,
    );
  }
  return readData(client.POST('/auth/{provider}', { params, body: { code, state, codeVerifier } }));
}
