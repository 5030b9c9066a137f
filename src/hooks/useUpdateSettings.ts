import type { UpdateUserRequest } from '../api/generated';
import { useUpdateMeMutation } from '../api/profile';
import { useToast } from './useToast';

/** Applies a change at once. If the request fails, the change rolls back with a toast. */
export function useUpdateSettings(): (changes: UpdateUserRequest) => void {
  const { showError } = useToast();
  const [updateUser] = useUpdateMeMutation();

  return changes => {
    updateUser({ updateUserRequest: changes }).unwrap().catch(showError);
  };
}
