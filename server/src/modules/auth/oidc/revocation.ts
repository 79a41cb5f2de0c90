import { z } from 'zod';
import type { Executor } from '../../../db/client';
import type { User } from '../../../db/schema/users';
import { defineJob, enqueueJob } from '../../../jobs/job';
import { findUserByIdentity } from '../accounts';
import { postForm } from './client';
import { getOidcProvider } from './service';
import { decryptProviderToken } from './token-encryption';

/** Kakao's error -101: the user has already unlinked the app. */
const kakaoUnlinkedErrorSchema = z.object({ code: z.literal(-101) });

export const unlinkKakaoUserJob = defineJob({
  name: 'unlink_kakao_user',
  payloadSchema: z.object({ subject: z.string() }),
  async run(dependencies, { subject }) {
    // The user has signed up again while this job was waiting, so the grant is in use.
    if (await findUserByIdentity(dependencies.db, { authProvider: 'kakao', subject })) return;
    const { isSuccess, status, body } = await postForm(
      getOidcProvider(dependencies, 'kakao').revokeUrl,
      { target_id_type: 'user_id', target_id: subject },
      { Authorization: `KakaoAK ${dependencies.config.providerCredentials.kakao?.adminKey}` },
    );
    if (!isSuccess && !kakaoUnlinkedErrorSchema.safeParse(body).success)
      throw new Error(`Kakao unlink endpoint answered ${status}`);
  },
});

export const revokeAppleTokenJob = defineJob({
  name: 'revoke_apple_token',
  payloadSchema: z.object({ encryptedToken: z.string() }),
  async run(dependencies, { encryptedToken }) {
    const provider = getOidcProvider(dependencies, 'apple');
    const { isSuccess, status } = await postForm(provider.revokeUrl, {
      client_id: provider.clientId,
      client_secret: await provider.getClientSecret(dependencies.clock.getNow()),
      token: await decryptProviderToken(dependencies.keys, encryptedToken),
      token_type_hint: 'refresh_token',
    });
    if (!isSuccess) throw new Error(`Apple revoke endpoint answered ${status}`);
  },
});

/** Apple and Kakao require an app to give up its grant when the user deletes the account. */
export async function enqueueGrantRevocation(
  executor: Executor,
  { authProvider, subject, encryptedProviderToken }: User,
): Promise<void> {
  if (authProvider === 'kakao' && subject)
    await enqueueJob(executor, unlinkKakaoUserJob, { subject });
  if (authProvider === 'apple' && encryptedProviderToken)
    await enqueueJob(executor, revokeAppleTokenJob, { encryptedToken: encryptedProviderToken });
}
