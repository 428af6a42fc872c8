import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Document } from '@/domain/document';
import { idsOf } from '@/domain/listing';
import { mendName } from '@/domain/names';
import type { ToolOptions } from '@/services/tools/runTool';
import { ask } from '@/store/notices';

import { useBusy } from '../useBusy';
import { useJobCard } from '../useJob';
import { useLiveQuery } from '../useLiveQuery';
import { useServices } from '../useServices';
import { useKeptForm } from './useKeptForm';
import { useLeaveGuard } from './useLeaveGuard';

export type ToolForm = ReturnType<typeof useToolForm>;

const confirmWarnings = (warnings: string[]) =>
  ask({
    title: 'The signature will be lost',
    message: `${warnings.join('\n\n')}\n\nThe original stays as it is.`,
    confirmLabel: 'Continue',
  });

/** The chosen documents, in order. They are the route's parameter. */
function useInputs() {
  const { library } = useServices();
  const navigation = useNavigation<{ setParams(params: { ids: string }): void }>();
  const routeIds = useLocalSearchParams<{ ids?: string }>().ids;
  const ids = useMemo(() => (routeIds ? routeIds.split(',') : []), [routeIds]);
  const setIds = (chosen: string[]) => navigation.setParams({ ids: chosen.join() });
  const query = useCallback(() => Promise.all(ids.map(library.getDocument)), [library, ids]);
  const found = useLiveQuery('library', query);
  // Ordered here, so that a move or a removal shows before the rows are read again.
  const documents = useMemo(
    () =>
      ids.flatMap(
        (id) => found?.find((document) => document?.id === id && document.deletedAt === null) ?? [],
      ),
    [ids, found],
  );

  return {
    ids,
    documents,
    isLoaded: found?.length === ids.length,
    replace: (chosen: Document[]) => setIds(idsOf(chosen)),
    add: (chosen: Document[]) => setIds([...new Set([...ids, ...idsOf(chosen)])]),
    remove: ({ id }: Document) => setIds(ids.filter((other) => other !== id)),
    async move({ id }: Document, toIndex: number) {
      // From the rows shown: a document deleted meanwhile must not count as a place.
      const others = idsOf(documents).filter((other) => other !== id);
      setIds([...others.slice(0, toIndex), id, ...others.slice(toIndex)]);
    },
  };
}

/** Until the user sets them, the result's name and folder follow the first input's. */
export function useToolForm({ route }: { route: string }, nameEnding = '') {
  const { tools } = useServices();
  const inputs = useInputs();
  const [typedName, setName] = useState(useLocalSearchParams<{ name?: string }>().name ?? null);
  const [chosenFolderId, setFolderId] = useState<string | null>();
  const [jobId, setJobId] = useState<string | null>(null);
  const [isQueueing, whileQueueing] = useBusy();
  const { card, isLoading } = useJobCard(jobId);
  const setHasWork = useLeaveGuard(inputs.documents.length > 0);
  useKeptForm({ route, documentIds: inputs.ids, name: typedName }, isLoading || card !== null);

  const first = inputs.documents.at(0);
  const suggestedName = first ? mendName(first.name + nameEnding) : '';
  const name = typedName ?? suggestedName;
  const folderId = chosenFolderId === undefined ? (first?.folderId ?? null) : chosenFolderId;

  return {
    ...inputs,
    name,
    suggestedName,
    folderId,
    card,
    isStarting: isQueueing || isLoading,
    move(document: Document, toIndex: number) {
      setHasWork(true);
      return inputs.move(document, toIndex);
    },
    setName(typed: string) {
      setHasWork(true);
      setName(typed);
    },
    setFolderId,
    backToForm: () => setJobId(null),
    start: (options: ToolOptions) =>
      whileQueueing(async () => {
        Keyboard.dismiss();
        const documentIds = inputs.documents.map(({ id }) => id);
        const id = await tools.start({ options, documentIds, name, folderId }, confirmWarnings);
        if (id !== null) setHasWork(false);
        setJobId(id);
      }),
  };
}
