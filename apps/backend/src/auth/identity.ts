import type { SocialSignInRequest } from '@plimsoll/training';

/** Who Apple or Google says that someone is. */
export interface Identity {
  provider: SocialSignInRequest['provider'];
  subject: string;
  email: string | undefined;
  /** The provider vouches that the address is this person's today. */
  emailVerified: boolean;
  refreshToken?: string;
}

export interface IdentityVerifier {
  /** Null for a token that is forged, expired or meant for another app. */
  verify(request: SocialSignInRequest): Promise<Identity | null>;
  /** Ends the sign-in that a refresh token stands for. */
  revoke(refreshToken: string): Promise<void>;
}
