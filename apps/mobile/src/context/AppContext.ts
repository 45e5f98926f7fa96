import type { User } from '@plimsoll/training';
import { createContext, useContext } from 'react';

import type { Account } from './account';
import type { App } from './createApp';

export const AppContext = createContext<App | null>(null);
export const AccountContext = createContext<Account | null>(null);
export const UserContext = createContext<User | null>(null);

function provided<T>(value: T | null, name: string): T {
  if (value === null) throw new Error(`There is no ${name} above this component`);
  return value;
}

export const useApp = () => provided(useContext(AppContext), 'app');
export const useServices = () => useApp().services;
export const useAccount = () => provided(useContext(AccountContext), 'signed-in account');
export const useUser = () => provided(useContext(UserContext), 'signed-in user');
