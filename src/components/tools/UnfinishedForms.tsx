import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { CardHead } from '@/components/ui/CardHead';
import { TintedIcon } from '@/components/ui/TintedIcon';
import { openToolForm } from '@/hooks/navigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useSceneChange } from '@/hooks/useSceneChange';
import { useServices } from '@/hooks/useServices';
import type { UnfinishedForm } from '@/services/tools/toolForms';
import { countOf } from '@/utils/wording';

import { EVERY_TOOL, type Tool } from './toolList';

function FormCard({ tool, form }: { tool: Tool; form: UnfinishedForm }) {
  const { toolForms } = useServices();
  const { documents, route } = form;
  const title = `Unfinished: ${tool.label}`;
  useSceneChange();
  return (
    <Card role="group" aria-label={title}>
      <CardHead
        picture={<TintedIcon name={tool.icon} accent={tool.accent} size={44} />}
        title={title}
        detail={documents.length === 1 ? documents[0].name : countOf(documents.length, 'file')}
      />
      <ButtonRow>
        <Button label="Dismiss" look="plain" onPress={() => toolForms.forget(route)} />
        <Button label="Resume" onPress={() => openToolForm(form)} />
      </ButtonRow>
    </Card>
  );
}

/** Offers again each tool that had files in it when the app was closed. */
export function UnfinishedForms() {
  const forms = useLiveQuery('library', useServices().toolForms.listUnfinished) ?? [];
  return forms.map((form) => {
    const tool = EVERY_TOOL.find(({ route }) => route === form.route);
    return tool && <FormCard key={form.route} tool={tool} form={form} />;
  });
}
