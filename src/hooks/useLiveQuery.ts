import { useEffect, useState } from 'react';

import type { Subject } from '@/services/changes';
import { follow } from '@/store/follow';

import { useServices } from './useServices';

/** A memoised query's answer, read again at each change of its subject. Undefined until the first. */
export function useLiveQuery<Answer>(subject: Subject, query: () => Promise<Answer>) {
  const { changes } = useServices();
  const [answer, setAnswer] = useState<Answer>();
  useEffect(() => follow(changes, subject, query, setAnswer), [changes, subject, query]);
  return answer;
}
