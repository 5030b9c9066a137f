import { api, type UserResponse } from '../api/generated';
import { useAppSelector } from './hooks';
import type { RootState } from './store';

const selectUserQuery = api.endpoints.getMe.select();

export function selectCurrentUser(state: RootState): UserResponse | undefined {
  return selectUserQuery(state).data;
}

/** For signed-in screens, which the navigator mounts only once the user has loaded. */
export function useCurrentUser(): UserResponse {
  const user = useAppSelector(selectCurrentUser);
  if (!user) {
    throw new Error('useCurrentUser requires a signed-in user');
  }
  return user;
}
