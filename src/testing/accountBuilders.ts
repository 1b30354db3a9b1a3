import type { SignInResponse, UserProfile } from '../api';

export function buildUser(overrides: Partial<UserProfile> = {}): UserProfile {
  return {
    id: 'user-1',
    email: 'nora@example.com',
    role: 'family',
    displayName: 'Nora Bennett',
    avatarUrl: null,
    dueDate: null,
    homeLat: null,
    homeLng: null,
    children: [],
    createdAt: '2026-09-01T12:00:00Z',
    ...overrides,
  };
}

export function buildSignInResponse(overrides: Partial<SignInResponse> = {}): SignInResponse {
  return { accessToken: 'access-1', refreshToken: 'refresh-1', user: buildUser(), ...overrides };
}
