import { signInAsync } from 'expo-apple-authentication';
import { openAuthSessionAsync } from 'expo-web-browser';
import { GoogleOneTapSignIn as google } from 'react-native-nitro-google-signin';

import { proofFrom } from '../features/account/proofs';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
  },
}));

// The example in the SHA-256 standard, FIPS 180.
const nonce = 'abc';
const hash = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';
const browser = { clientId: 'web.shiftpay', redirectUri: 'https://shiftpay.example/callback' };
const proof = (provider, { native = true } = {}) =>
  proofFrom(
    provider,
    { apple: { native, browser }, google: { webClientId: 'google-web' } },
    { nonce: async () => nonce },
  );

test("Apple's sheet gets only the nonce's hash, and closing it is no failure", async () => {
  signInAsync
    .mockResolvedValueOnce({ identityToken: 'token', authorizationCode: 'code' })
    .mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' })
    .mockRejectedValueOnce(new Error('failed'));
  expect(await proof('apple')).toEqual({
    provider: 'apple',
    nonce,
    idToken: 'token',
    authorizationCode: 'code',
  });
  expect(signInAsync).toHaveBeenCalledWith({ requestedScopes: [1], nonce: hash });
  expect(await proof('apple')).toBeNull();
  await expect(proof('apple')).rejects.toThrow('failed');
});

test("Apple's page returns to the app with a handoff", async () => {
  openAuthSessionAsync
    .mockResolvedValueOnce({ type: 'success', url: 'shiftpay://signed-in#handoff=sealed' })
    .mockResolvedValueOnce({ type: 'cancel' });
  expect(await proof('apple', { native: false })).toEqual({
    provider: 'apple',
    nonce,
    handoff: 'sealed',
  });
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    expect.stringContaining(`state=app&nonce=${hash}`),
    'shiftpay://signed-in',
  );
  expect(await proof('apple', { native: false })).toBeNull();
});

test("Google's sheet gets only the nonce's hash, and closing it is no failure", async () => {
  google.presentExplicitSignIn
    .mockResolvedValueOnce({ type: 'success', data: { idToken: 'token' } })
    .mockResolvedValueOnce({ type: 'cancelled', data: null });
  expect(await proof('google')).toEqual({ provider: 'google', nonce, idToken: 'token' });
  expect(google.configure).toHaveBeenCalledWith({ webClientId: 'google-web', nonce: hash });
  expect(await proof('google')).toBeNull();
});
