import {resolveApiBaseUrl} from './resolveApiBaseUrl';

describe('a release build', () => {
  const resolveUrl = configuredUrl =>
    resolveApiBaseUrl({configuredUrl, isDebugBuild: false, platform: 'ios'});

  test.each([
    ['https://orders.example.com', 'https://orders.example.com'],
    [
      'https://example.com:8443/cratelane/',
      'https://example.com:8443/cratelane',
    ],
  ])('accepts %s', (configuredUrl, expectedUrl) => {
    expect(resolveUrl(configuredUrl)).toBe(expectedUrl);
  });

  test.each([
    undefined,
    '',
    'http://orders.example.com',
    'http://localhost:3000',
    'http://example.com/https://example.com',
    'orders.example.com',
    'https://',
    'https://user:secret@example.com',
    'https://example.com?team=1',
  ])('refuses %p', configuredUrl => {
    expect(() => resolveUrl(configuredUrl)).toThrow(
      'EXPO_PUBLIC_API_URL must be an https URL',
    );
  });
});

describe('a debug build', () => {
  test.each([
    ['android', 'http://10.0.2.2:3000'],
    ['ios', 'http://localhost:3000'],
  ])('on %s defaults to %s', (platform, expectedUrl) => {
    expect(resolveApiBaseUrl({isDebugBuild: true, platform})).toBe(expectedUrl);
  });

  test('accepts a configured HTTP URL', () => {
    const configuredUrl = 'http://192.168.1.20:3000';

    expect(
      resolveApiBaseUrl({configuredUrl, isDebugBuild: true, platform: 'ios'}),
    ).toBe(configuredUrl);
  });
});
