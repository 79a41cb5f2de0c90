import { extractInviteCode } from './invite-code';

test.each([
  ['482', '482'],
  ['482 916', '482916'],
  ['4829167', '482916'],
  ['Join “Flat 12” on Daytile with the code 082916.\ndaytile://groups/join?code=082916', '082916'],
])('reads %j as %s', (text, expectedCode) => {
  expect(extractInviteCode(text)).toBe(expectedCode);
});
