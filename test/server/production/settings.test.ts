import { parseSettings } from '@deskfolk/server/settings';
import { expect, test } from 'vitest';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://127.0.0.1/deskfolk',
  PUBLIC_URL: 'https://office.acme.example/',
  SECRET_KEY: 'test-secret-key-with-32-characters',
  SMTP_URL: 'smtp://mail.acme.example',
  MAIL_FROM: 'Deskfolk <deskfolk@acme.example>',
};

test('by default the server listens on loopback and trusts no proxy', () => {
  expect(parseSettings(VALID_ENVIRONMENT)).toMatchObject({
    HOST: '127.0.0.1',
    TRUSTED_PROXIES: [],
  });
});

test.for(Object.keys(VALID_ENVIRONMENT))('a blank %s is reported as missing', (name) => {
  expect(() => parseSettings({ ...VALID_ENVIRONMENT, [name]: ' ' })).toThrow(
    `${name}: is required`,
  );
});

test.for([
  ['DATABASE_URL', 'mysql://127.0.0.1/deskfolk'],
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'office.acme.example'],
  ['PUBLIC_URL', 'http://office.acme.example'],
  ['PUBLIC_URL', 'https://acme.example/office'],
  ['SECRET_KEY', 'short'],
  ['SMTP_URL', 'mail.acme.example:25'],
  ['SMTP_URL', 'smtp:mail.acme.example'],
  ['MAIL_FROM', 'Deskfolk'],
  ['AI_CONCURRENT_RUNS', '0'],
  ['TRUSTED_PROXIES', 'proxy.acme.example'],
])('%s=%s is refused by name', ([name, value]) => {
  expect(() => parseSettings({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(
    new RegExp(`^${name}: `),
  );
});

test('AI_BASE_URL requires AI_MODEL', () => {
  expect(() =>
    parseSettings({ ...VALID_ENVIRONMENT, AI_BASE_URL: 'https://model.acme.example/v1' }),
  ).toThrow(/^AI_MODEL: /);
});
