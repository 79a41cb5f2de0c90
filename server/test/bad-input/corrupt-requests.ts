import type { HttpRequest } from './requests';

type RequestCorruptions = Record<string, (request: HttpRequest) => HttpRequest>;

const MULTIPART_TYPE = 'multipart/form-data; boundary=b';
const FORM_TYPE = 'application/x-www-form-urlencoded';

function setHeader(name: string, value: string): RequestCorruptions[string] {
  return (request) => ({ ...request, headers: { ...request.headers, [name]: value } });
}

function setBody(type: string, body: HttpRequest['body']): RequestCorruptions[string] {
  return (request) => setHeader('content-type', type)({ ...request, body });
}

function createPart(disposition: string): string {
  return `--b\r\nContent-Disposition: form-data; ${disposition}\r\n\r\nabc`;
}

export const HEAD_CORRUPTIONS: RequestCorruptions = {
  'bad percent-encoding in the query': (request) => ({
    ...request,
    target: `${request.target}&ledgerId=%E0%A4%A&token=%&cursor[__proto__]=%00`,
  }),
  'a token that is not a JWT': setHeader('authorization', 'Bearer \xff.%.\xff'),
  'a token with a null header': setHeader('authorization', 'Bearer bnVsbA.bnVsbA.bnVsbA'),
  'a malformed Accept-Language': setHeader('accept-language', ';q=x,,*;q=-1'),
  'an unsatisfiable Range': setHeader('range', 'bytes=99999999999999999999-'),
  'a failing If-Match': setHeader('if-match', '"other"'),
};

export const BODY_CORRUPTIONS: RequestCorruptions = {
  'no body': setBody('application/json', ''),
  'truncated JSON': setBody('application/json', '{"id":'),
  'invalid UTF-8': setBody('application/json', Buffer.from('{"name":"\xff\xfe"}', 'latin1')),
  'deeply nested JSON': setBody('application/json', '['.repeat(30_000) + ']'.repeat(30_000)),
  'a __proto__ key': setBody(
    'application/json',
    '{"__proto__":{"id":1},"versions":{"__proto__":1}}',
  ),
  'an infinite number': setBody('application/json', '{"lat":1e999,"lng":-1e999}'),
  'a body of 70 KB': setBody('application/json', JSON.stringify({ name: 'a'.repeat(70_000) })),
  'a wrong content type': setHeader('content-type', 'text/plain'),
  'a malformed content type': setHeader('content-type', ';;='),
  'an unknown charset': setHeader('content-type', 'application/json; charset=unknown'),
  'an unknown content encoding': setHeader('content-encoding', 'unknown'),
  'a body that is not gzip': setHeader('content-encoding', 'gzip'),
  'bad percent-encoding in a form': setBody(FORM_TYPE, 'token=%E0%A4%A&state=%&code=%00'),
  'a form of 5,000 fields': setBody(FORM_TYPE, 'a=1&'.repeat(5000)),
  'multipart without a boundary': setBody('multipart/form-data', 'abc'),
  'multipart without its end': setBody(MULTIPART_TYPE, createPart('name="file"; filename="a"')),
  'a malformed part header': setBody(MULTIPART_TYPE, '--b\r\n \0bad\r\n\r\nabc\r\n--b--'),
  'a part without a name': setBody(MULTIPART_TYPE, `${createPart('name=""')}\r\n--b--`),
  'an unexpected file part': setBody(
    MULTIPART_TYPE,
    `${createPart('name="__proto__"; filename="../a"')}\r\n--b--`,
  ),
};
