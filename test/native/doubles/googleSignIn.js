export const ACCESS_TOKEN = 'access-token';
const USER = {id: '1234567890', email: 'someone@example.com'};

/**
 * react-native-nitro-google-signin, following GoogleSignInController.kt and
 * HybridNitroGoogleSignin.swift. Its rejections are plain errors without a code.
 */
export function createGoogleSignInDouble(platform) {
  const state = {
    hasSession: false,
    hasStoredEmail: false,
    hasCachedToken: false,
    hasGrant: false,
  };

  function storeAccount() {
    state.hasSession = true;
    state.hasStoredEmail = true;
  }

  async function signOut() {
    state.hasSession = false;
    // Android keeps the e-mail address and the name.
    if (platform === 'ios') {
      state.hasStoredEmail = false;
    }
  }

  const controls = {
    isRevocationFailing: false,
    storeAccount,
    /** The names of everything that the device or Google still holds. */
    listRemainingData: () => Object.keys(state).filter(name => state[name]),
    /** iOS keeps the session in the keychain, but has no current user until it is restored. */
    simulateKilledCheck() {
      storeAccount();
      state.hasSession = platform === 'android';
    },
  };

  return {
    controls,
    configure: jest.fn(),
    checkPlayServices: jest.fn(async () => {}),
    presentExplicitSignIn: jest.fn(async () => {
      storeAccount();
      state.hasGrant = true;
      return {type: 'success', data: {user: USER}};
    }),
    getCurrentUser: () => (state.hasSession ? {user: USER} : null),
    getTokens: jest.fn(async () => {
      if (!state.hasSession) {
        throw new Error('No signed-in Google user.');
      }
      state.hasCachedToken = true;
      return {idToken: 'id-token', accessToken: ACCESS_TOKEN};
    }),
    clearCachedAccessToken: jest.fn(async accessToken => {
      state.hasCachedToken = accessToken !== ACCESS_TOKEN;
    }),
    revokeAccess: jest.fn(async userId => {
      // Android removes its local data even if the remote call fails; iOS does not.
      if (userId === USER.id) {
        if (platform === 'android' || !controls.isRevocationFailing) {
          state.hasStoredEmail = false;
          state.hasSession = false;
        }
        state.hasGrant = controls.isRevocationFailing;
      }
      if (controls.isRevocationFailing) {
        throw new Error('Failed to revoke access.');
      }
    }),
    signOut,
  };
}
