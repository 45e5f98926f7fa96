import { z } from 'zod';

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

export const SIGN_IN_CODE_DIGITS = 6;
export const SIGN_IN_CODE_MINUTES = 10;

const NOT_AN_ADDRESS = 'Enter an e-mail address, like name@example.com';

export const emailSchema = z
  .string(NOT_AN_ADDRESS)
  .trim()
  .toLowerCase()
  .max(254, NOT_AN_ADDRESS)
  // What a browser's e-mail field takes, so long as the domain has an ending.
  .regex(/\.[^.@]{2,}$/, NOT_AN_ADDRESS)
  .pipe(z.email({ pattern: z.regexes.html5Email, error: NOT_AN_ADDRESS }));

/** POST /auth/email */
export const codeRequestSchema = z.object({ email: emailSchema });

/** POST /auth/verify */
export const codeSignInSchema = codeRequestSchema.extend({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .regex(
      new RegExp(`^\\d{${SIGN_IN_CODE_DIGITS}}$`),
      `Enter the ${SIGN_IN_CODE_DIGITS} digits from the e-mail`,
    ),
});

/** POST /auth/social */
export const socialSignInSchema = z.object({
  provider: z.enum(['apple', 'google']),
  idToken: z.string().min(1).max(8192),
  /** Exactly what the provider was given, where it was given one. */
  nonce: z.string().max(256).nullish(),
  /** Apple's, which lets account deletion revoke the sign-in. */
  authorizationCode: z.string().max(1024).nullish(),
});
export type SocialSignInRequest = z.infer<typeof socialSignInSchema>;

/** POST /membership */
export const purchaseRequestSchema = z.object({ receipt: z.string().min(1) });
