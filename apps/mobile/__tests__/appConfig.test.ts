import appConfig from '../app.config';

function pluginsWith(settings) {
  jest.replaceProperty(process, 'env', settings);
  return appConfig({ config: { plugins: [] } }).plugins;
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, 'http://api.example.com', 'https://api.example.com/'])(
  'a release is not built with the API at %s',
  (url) => {
    const build = () => pluginsWith({ EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: url });
    expect(build).toThrow('Set EXPO_PUBLIC_API_URL');
  },
);

test("a release needs no setting but the API's address", () => {
  const url = 'https://api.example.com';
  expect(pluginsWith({ EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: url })).toEqual([]);
});

test('a development build needs no setting', () => {
  expect(pluginsWith({ EAS_BUILD_PROFILE: 'development' })).toEqual([]);
});

test("Google's sheet comes back to an iPhone by the reversed client id", () => {
  const settings = { EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: '12-ab.apps.googleusercontent.com' };
  const [[, options]] = pluginsWith(settings);
  expect(options).toEqual({ iosUrlScheme: 'com.googleusercontent.apps.12-ab' });
});
