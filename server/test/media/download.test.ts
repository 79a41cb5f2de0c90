import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createExpense, createGroupFixture, describeResponse } from '../support/ledger-fixtures';
import { createPhotoInput, downloadBytes, postVideo, uploadPhoto } from '../support/media-files';
import { setUpTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-user';

const server = await setUpTestServer();

async function createSharedPhoto() {
  const fixture = await createGroupFixture(server);
  const media = await uploadPhoto(fixture.owner);
  const expense = await createExpense(fixture.owner, fixture.ledger, { media });
  return { ...fixture, expense, path: `/media/${media.key}` };
}

test('serves a member the photo of a group expense with private caching', async () => {
  const { member, path } = await createSharedPhoto();

  const response = await member.get(path);

  expect(response.status).toBe(200);
  expect(response.headers).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'private, max-age=31536000, immutable',
  });
});

test('hides a photo from a user outside the group', async () => {
  const { path } = await createSharedPhoto();
  const outsider = await createTestUser(server);

  expect(describeResponse(await outsider.get(path))).toBe('404 media_not_found');
});

test('hides a photo from a removed member', async () => {
  const { owner, member, ledger, path } = await createSharedPhoto();

  await owner.delete(`/ledgers/${ledger.id}/members/${member.id}`).expect(204);

  expect(describeResponse(await member.get(path))).toBe('404 media_not_found');
});

test('hides a photo from the members once its expense is deleted', async () => {
  const { owner, member, expense, path } = await createSharedPhoto();

  await owner.delete(`/expenses/${expense.id}`).expect(204);

  expect(describeResponse(await member.get(path))).toBe('404 media_not_found');
});

test('answers 404 for a reserved key that is not uploaded yet', async () => {
  const { owner, ledger } = await createGroupFixture(server);
  const media = createPhotoInput();
  await createExpense(owner, ledger, { media });

  expect(describeResponse(await owner.get(`/media/${media.key}`))).toBe('404 media_not_found');
});

test('serves a byte range of a video', async () => {
  const user = await createTestUser(server);
  const id = randomUUID();
  await postVideo(user, id);
  const video = await downloadBytes(user, `/media/${id}.mp4`);

  const response = await user
    .get(`/media/${id}.mp4`)
    .set('Range', 'bytes=4-11')
    .responseType('blob');

  expect(response.status).toBe(206);
  expect(response.body).toEqual(video.subarray(4, 12));
});

test('answers 416 for a range past the end of the file', async () => {
  const { owner, path } = await createSharedPhoto();

  const response = await owner.get(path).set('Range', 'bytes=999999-');

  expect(describeResponse(response)).toBe('416 invalid_request');
});
