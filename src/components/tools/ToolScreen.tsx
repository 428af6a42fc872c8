import { type ReactNode, useState } from 'react';

import { JobSheet } from '@/components/jobs/JobSheet';
import { DocumentChooser } from '@/components/library/DocumentChooser';
import { FolderField } from '@/components/library/FolderField';
import { AddButton } from '@/components/ui/AddButton';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { moveActions } from '@/components/ui/moveActions';
import { PinnedFoot } from '@/components/ui/PinnedFoot';
import { ReorderList } from '@/components/ui/ReorderList';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import type { Document } from '@/domain/document';
import { nameProblem } from '@/domain/names';
import { goBack } from '@/hooks/navigation';
import { useStartAtOnce } from '@/hooks/tools/useStartAtOnce';
import type { ToolForm } from '@/hooks/tools/useToolForm';
import type { ToolOptions } from '@/services/tools/runTool';

import { FirstInputs } from './FirstInputs';
import { InputRow, useInputRowHeight } from './InputRow';
import type { Tool } from './toolList';

interface ToolScreenProps {
  tool: Tool;
  form: ToolForm;
  /** Null while the tool's own choices are incomplete. */
  options: ToolOptions | null;
  actionLabel?: string;
  /** A second way to add files, beside the library. */
  otherSource?: ReactNode;
  /** The tool's own choices. */
  children?: ReactNode;
}

/** What every tool shares: its files, a name and a folder, the button, and then the job. */
export function ToolScreen({
  tool,
  form,
  options,
  actionLabel = tool.label,
  otherSource,
  children,
}: ToolScreenProps) {
  const rowHeight = useInputRowHeight();
  const [isChoosing, setIsChoosing] = useState(false);
  const choose = () => setIsChoosing(true);
  const { documents, card } = form;
  const problem = nameProblem(form.name);
  const isReady = documents.length > 0 && options !== null && problem === null;
  const start = () => options && form.start(options);
  useStartAtOnce(isReady, start);

  const renderInput = (document: Document, index: number) => (
    <InputRow
      document={document}
      moves={
        documents.length > 1
          ? moveActions(index, documents.length, (to) => form.move(document, to))
          : undefined
      }
      action={
        tool.takesSeveral ? (
          <IconButton
            icon="close"
            label={`Remove ${document.name}`}
            color="secondText"
            onPress={() => form.remove(document)}
          />
        ) : (
          <Button label="Change" look="text" isInBar onPress={choose} />
        )
      }
    />
  );

  return (
    <Screen avoidsKeyboard>
      <Header title={tool.label} />
      {form.isLoaded && documents.length === 0 && (
        <FirstInputs tool={tool} otherSource={otherSource} onChoose={form.replace} />
      )}
      {documents.length > 0 && (
        <>
          <ReorderList
            items={documents}
            itemHeight={rowHeight}
            renderItem={renderInput}
            onMove={form.move}
          >
            {tool.takesSeveral && (
              <ButtonRow>
                <AddButton label="Add files" onPress={choose} />
                {otherSource}
              </ButtonRow>
            )}
            {children}
            <TextField
              key={form.suggestedName}
              label="Name"
              initialText={form.name}
              error={problem}
              selectTextOnFocus
              onChangeText={form.setName}
            />
            <FolderField folderId={form.folderId} onChange={form.setFolderId} />
          </ReorderList>
          <PinnedFoot>
            <Button
              label={actionLabel}
              isDisabled={!isReady}
              isBusy={form.isStarting}
              onPress={start}
            />
          </PinnedFoot>
        </>
      )}
      {isChoosing && (
        <DocumentChooser
          title={tool.chooseLabel}
          types={tool.types}
          multiple={tool.takesSeveral}
          onChoose={tool.takesSeveral ? form.add : form.replace}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {card && (
        <JobSheet card={card} backLabel="Change options" onBack={form.backToForm} onDone={goBack} />
      )}
    </Screen>
  );
}
