import { readBuildSettings } from './build-settings';

const RELEASE_ENVIRONMENT = {
  EAS_BUILD_PROFILE: 'production',
  WAREBOARD_API_URL: 'https://api.example.com/',
  WAREBOARD_CONTACT_EMAIL: 'help@example.com',
};

describe('readBuildSettings', () => {
  it.each([undefined, 'development'])('requires no value for the profile %s', (profile) => {
    expect(readBuildSettings({ EAS_BUILD_PROFILE: profile })).toEqual({});
  });

  it('returns the API URL without a trailing slash', () => {
    expect(readBuildSettings(RELEASE_ENVIRONMENT).apiUrl).toBe('https://api.example.com');
  });

  it.each([
    ['WAREBOARD_API_URL', undefined],
    ['WAREBOARD_API_URL', 'http://api.example.com'],
    ['WAREBOARD_CONTACT_EMAIL', undefined],
  ])('refuses a release build whose %s is %s', (name, value) => {
    expect(() => readBuildSettings({ ...RELEASE_ENVIRONMENT, [name]: value })).toThrow(name);
  });
});
