import { TYPE_LOOKS } from '@/components/library/documentLooks';
import { FolderField } from '@/components/library/FolderField';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { Icon } from '@/components/ui/Icon';
import { TextField } from '@/components/ui/TextField';
import { nameProblem } from '@/domain/names';
import { type Scan, SCAN_FORMATS } from '@/domain/scan';
import { useSizeEstimate } from '@/hooks/scan/useScan';
import type { ExportChoices } from '@/hooks/scan/useScanExport';
import { countOf, formatSize } from '@/utils/wording';

import { SearchableSwitch } from './SearchableSwitch';

interface ExportFormProps {
  scan: Scan;
  choices: ExportChoices;
  onChange(patch: Partial<ExportChoices>): void;
}

const SIZES = [
  { value: 'full', label: 'Best quality' },
  { value: 'email', label: 'Small for email' },
] as const;

export function ExportForm({ scan, choices, onChange }: ExportFormProps) {
  const estimate = useSizeEstimate(scan);

  const formats = SCAN_FORMATS.map((value) => {
    const { label, icon, accent } = TYPE_LOOKS[value];
    const hint = countOf(value === 'pdf' ? 1 : scan.pages.length, 'file');
    return { value, label, hint, picture: <Icon name={icon} accent={accent} size={26} /> };
  });
  const sizes = SIZES.map((size) => {
    const bytes = estimate({ format: choices.format, size: size.value });
    return { ...size, hint: `About ${formatSize(Number(bytes.toPrecision(2)))}` };
  });

  return (
    <>
      <TextField
        label="Name"
        initialText={choices.name}
        error={nameProblem(choices.name)}
        selectTextOnFocus
        onChangeText={(name) => onChange({ name })}
      />
      <ChoiceTiles
        label="Format"
        tiles={formats}
        chosen={choices.format}
        onChoose={(format) => onChange({ format })}
      />
      <ChoiceTiles
        label="Size"
        tiles={sizes}
        chosen={choices.size}
        onChoose={(size) => onChange({ size })}
      />
      <FolderField folderId={choices.folderId} onChange={(folderId) => onChange({ folderId })} />
      {choices.format === 'pdf' && <SearchableSwitch />}
    </>
  );
}
