import { router } from 'expo-router';
import { useState } from 'react';

import { MAKE_SEARCHABLE, openTool, TOOLS } from '@/components/tools/toolList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import type { MenuItemProps } from '@/components/ui/MenuItem';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { Screen } from '@/components/ui/Screen';
import { Spinner } from '@/components/ui/Spinner';
import type { Document } from '@/domain/document';
import { AppError } from '@/domain/errors';
import { NO_TEXT_FOUND, type Reading } from '@/domain/ocr';
import { SCRIPT_NAMES } from '@/domain/ports/recogniser';
import { openDocument } from '@/hooks/navigation';
import { useReading } from '@/hooks/ocr/useReading';
import { useSceneChange } from '@/hooks/useSceneChange';
import { useServices } from '@/hooks/useServices';
import { attempt } from '@/store/notices';
import { joinFacts } from '@/utils/wording';

import { ReadingProgress } from './ReadingProgress';
import { ReadingResult } from './ReadingResult';
import { WHAT_CAN_BE_READ } from './scriptWording';

type Standing = NonNullable<ReturnType<typeof useReading>>;

const readAgain = ({ id }: Document) =>
  router.dismissTo({ pathname: TOOLS.ocr.route, params: { ids: id } });

const describe = ({ pages, script }: Reading) =>
  joinFacts(
    pages && `${/\D/.test(pages) ? 'Pages' : 'Page'} ${pages}`,
    `Read as ${SCRIPT_NAMES[script]}`,
  );

function Outcome({ card, document, reading }: Standing) {
  const { jobs } = useServices();
  useSceneChange(card?.status === 'done' ? undefined : card?.status);

  if (!document) {
    return (
      <ErrorState error={new AppError('missing', 'This document is no longer in your library.')} />
    );
  }
  const changeOptions = (
    <Button label="Change options" look="tinted" onPress={() => readAgain(document)} />
  );
  if (card?.error) {
    return (
      <ErrorState error={card.error}>
        <Button label="Retry" icon="refresh" onPress={() => attempt(jobs.retry(card.id))} />
        {changeOptions}
      </ErrorState>
    );
  }
  if (card && card.status !== 'done') return <ReadingProgress card={card} />;
  if (reading?.text) return <ReadingResult key={reading.createdAt} reading={reading} />;
  return (
    <EmptyState
      icon={TOOLS.ocr.icon}
      accent="amber"
      title={reading ? NO_TEXT_FOUND : 'Not read yet'}
      hint={WHAT_CAN_BE_READ}
    >
      {changeOptions}
    </EmptyState>
  );
}

function MoreButton({ document }: { document: Document }) {
  const [isOpen, setIsOpen] = useState(false);
  const items: MenuItemProps[] = [
    {
      label: 'Open the original',
      icon: 'document-outline',
      onPress: () => openDocument(document.id),
    },
    { label: 'Read again', icon: 'refresh', onPress: () => readAgain(document) },
  ];
  if (document.type === 'pdf') {
    const { label, icon } = MAKE_SEARCHABLE;
    items.push({ label, icon, onPress: () => openTool(MAKE_SEARCHABLE, [document]) });
  }
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label="More"
        fill="panel"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet title={document.name} groups={[items]} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

/** A document's reading: under way, failed, or with its result. */
export function ReadingScreen({ documentId }: { documentId: string }) {
  const standing = useReading(documentId);
  const { card, document, reading } = standing ?? {};
  const shown = !card || card.status === 'done' ? reading : null;
  return (
    <Screen>
      <Header
        align="left"
        title={document?.name ?? ''}
        subtitle={shown && document ? describe(shown) : undefined}
      >
        {shown && document && <MoreButton document={document} />}
      </Header>
      {standing ? <Outcome {...standing} /> : <Spinner label="Opening" />}
    </Screen>
  );
}
