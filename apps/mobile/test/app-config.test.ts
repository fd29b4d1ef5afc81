import createConfig from '../app.config';

// Expo's Babel preset keeps a reference to `process.env`, so the object itself cannot be replaced.
function setEnvironment(variables: Record<string, string>): void {
  const defaults = { NODE_ENV: 'production', APP_VARIANT: '', EXPO_PUBLIC_API_URL: '' };
  Object.assign(process.env, defaults, variables);
}

afterEach(() => setEnvironment({ NODE_ENV: 'test' }));

it.each(['', 'http://api.example', 'api.example'])(
  'refuses a release with the API address "%s"',
  (apiUrl) => {
    setEnvironment({ EXPO_PUBLIC_API_URL: apiUrl });

    expect(createConfig).toThrow(`a release build requires an HTTPS address, received "${apiUrl}"`);
  },
);

it('accepts a release with an HTTPS address', () => {
  setEnvironment({ EXPO_PUBLIC_API_URL: 'https://api.example' });

  expect(createConfig().name).toBe('Tsukuba Student');
});

it('accepts a development build without an address', () => {
  setEnvironment({ APP_VARIANT: 'development' });

  expect(createConfig().name).toBe('Tsukuba Student');
});
