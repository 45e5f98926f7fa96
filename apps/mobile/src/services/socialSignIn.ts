import type { SocialSignInRequest } from '@plimsoll/training';
import type { ComponentType } from 'react';

export interface SocialSignIn {
  name: 'Apple' | 'Google';
  /** The provider's own button, which fills the width that it is given. */
  Button: ComponentType<{ onPress: () => void }>;
  /** Shows the provider's sheet. Null when the trainee closes it. */
  askProvider(): Promise<SocialSignInRequest | null>;
}
