import { apiUrl } from '@/shared/lib/api';

test.each([
  ['https://example.com', 'https://example.com/api'],
  [' https://example.com/api/ ', 'https://example.com/api'],
  ['http://localhost:3000/', 'http://localhost:3000/api'],
  ['', 'http://127.0.0.1:3000/api'],
])('the server "%s" is called at %s', (setting, url) => {
  process.env.EXPO_PUBLIC_API_URL = setting;
  expect(apiUrl()).toBe(url);
});

test.each([
  'http://example.com',
  'http://localhost.example.com',
  'http://127.0.0.1@example.com',
  'example.com',
])('%s is refused', (setting) => {
  process.env.EXPO_PUBLIC_API_URL = setting;
  expect(apiUrl).toThrow('must use https');
});
