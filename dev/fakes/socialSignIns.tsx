import type { SocialSignIn } from '@plimsoll/mobile/src/services';
import { Button } from '@plimsoll/mobile/src/ui';

const PROVIDERS = [
  { name: 'Apple', provider: 'apple' },
  { name: 'Google', provider: 'google' },
] as const;

/** Apple and Google as the dev backend takes them. Both vouch for `email`. */
export function fakeSocialSignIns(
  email: string,
  outcome: 'signsIn' | 'cancelled' | 'fails' = 'signsIn',
): SocialSignIn[] {
  return PROVIDERS.map(({ name, provider }) => ({
    name,
    Button: ({ onPress }) => (
      <Button variant="secondary" icon={`logo-${provider}`} label={name} onPress={onPress} />
    ),
    async askProvider() {
      if (outcome === 'fails') throw new Error('The authorization attempt failed');
      return outcome === 'cancelled' ? null : { provider, idToken: `dev:${email}` };
    },
  }));
}
