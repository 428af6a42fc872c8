import { useState } from 'react';

import { TYPE_LOOKS } from '@/components/library/documentLooks';
import { ChoiceTiles } from '@/components/ui/ChoiceTiles';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { Toggle } from '@/components/ui/Toggle';
import { CONVERSIONS, type ConvertibleType, isConvertible } from '@/domain/convert';
import { useToolForm } from '@/hooks/tools/useToolForm';

import { TOOLS } from './toolList';
import { ToolScreen } from './ToolScreen';

const TARGET_NAMES = { pdf: 'PDF', docx: 'Word' };
const OUTCOMES: Record<ConvertibleType, string> = {
  docx: 'The same pages, with text that can be selected',
  pptx: 'A page for each slide. Hidden slides stay out',
  xlsx: 'As it would print. Hidden sheets and rows stay out',
  pdf: 'Text that you can edit. Scanned pages are read first',
};

function Target({ from }: { from: ConvertibleType }) {
  const to = CONVERSIONS[from];
  const { icon, accent } = TYPE_LOOKS[to];
  const picture = <TintedIcon name={icon} accent={accent} />;
  const tiles = [{ value: to, label: TARGET_NAMES[to], hint: OUTCOMES[from], picture }];
  return <ChoiceTiles label="Convert to" tiles={tiles} chosen={to} />;
}

export function Convert() {
  const form = useToolForm(TOOLS.convert);
  const [fitsWidth, setFitsWidth] = useState(false);
  const from = form.documents.map(({ type }) => type).find(isConvertible);
  return (
    <ToolScreen
      tool={TOOLS.convert}
      form={form}
      options={from ? { kind: 'convert', from, fitsWidth } : null}
      actionLabel={from && `Convert to ${TARGET_NAMES[CONVERSIONS[from]]}`}
    >
      {from && <Target from={from} />}
      {from === 'xlsx' && (
        <Toggle
          label="Fit to the page’s width"
          hint="Shrinks a wide sheet so that no column is left for another page"
          isOn={fitsWidth}
          onChange={setFitsWidth}
        />
      )}
    </ToolScreen>
  );
}
