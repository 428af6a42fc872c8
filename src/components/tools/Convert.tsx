import { useState } from 'react';

import { Toggle } from '@/components/ui/Toggle';
import { CONVERSIONS, isConvertible } from '@/domain/convert';
import { useToolForm } from '@/hooks/tools/useToolForm';

import { ConvertTarget, TARGET_NAMES } from './ConvertTarget';
import { TOOLS } from './toolList';
import { ToolScreen } from './ToolScreen';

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
      {from && <ConvertTarget from={from} />}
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
