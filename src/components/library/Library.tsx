import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useLibrary } from '@/store/library';

import { LibraryBrowser } from './LibraryBrowser';

export function Library() {
  const requests = useLibrary((state) => state.searchRequests);
  const [answered, setAnswered] = useState(0);
  // Only a field that is on screen can take the focus.
  if (useIsFocused() && answered !== requests) setAnswered(requests);
  // Android may build the screens again, and the store outlives them.
  useEffect(() => () => useLibrary.setState({ searchRequests: 0 }), []);
  return <LibraryBrowser key={answered} startsSearching={answered > 0} />;
}
