export interface Entitlement {
  active: boolean;
  /** An ISO date and time, or null for someone who has never been a member. */
  expiresAt: string | null;
}

export interface User {
  id: string;
  email: string;
  authProvider: 'email' | 'apple' | 'google';
  createdAt: string;
  entitlementActive: boolean;
  entitlementExpiresAt: string | null;
}

/** The answer to POST /auth/verify and POST /auth/social. */
export interface SignedIn {
  token: string;
  user: User;
}

export interface ErrorBody {
  code: string;
  message: string;
  requestId: string;
}
