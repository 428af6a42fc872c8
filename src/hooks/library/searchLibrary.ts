import { router } from 'expo-router';

import { useLibrary } from '@/store/library';

/** Goes to the Library, with its search open and focused. */
export function searchLibrary() {
  useLibrary.setState(({ searchRequests }) => ({ searchRequests: searchRequests + 1 }));
  router.navigate('/library');
}
