import type { Technique } from '@diario/core/api/techniques';
import {
  listTechniqueLinks,
  type LinkField,
  type TechniqueLink,
} from '@diario/core/rules/technique-links';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { useTable } from '../../data/use-diary';
import { Chip } from '../../ui/chip';
import { ChipRow } from '../../ui/chip-group';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-frame';
import { Section } from '../../ui/section';
import { useConfirm } from '../../ui/use-confirm';
import { openTechnique } from './navigation';
import { TechniquePickerSheet } from './technique-picker-sheet';
import { useUpdateTechnique } from './use-update-technique';

/** What the technique at each end of a link is to the one at the other end. */
const END_LABELS = {
  followUpIds: { target: 'Continuação', source: 'Leva a esta técnica' },
  counterIds: { target: 'Contra-ataque', source: 'Contra-atacada por esta técnica' },
} as const;

const PICKER_SUBTITLES = {
  followUpIds: 'O que vem depois desta técnica',
  counterIds: 'O que responde a esta técnica',
} as const;

function LinkRow({ link, shownEnd }: { link: TechniqueLink; shownEnd: 'source' | 'target' }) {
  const confirm = useConfirm();
  const updateTechnique = useUpdateTechnique();
  const { field, source, target } = link;
  const { id, name } = link[shownEnd];

  async function removeLink() {
    const isConfirmed = await confirm({
      title: `Remover a ligação com “${name}”?`,
      message: 'As duas técnicas continuam na biblioteca.',
      confirmLabel: 'Remover',
    });
    const remainingIds = source[field].filter((linkedId) => linkedId !== target.id);
    if (isConfirmed) await updateTechnique({ id: source.id, [field]: remainingIds });
  }

  return (
    <ListRow
      title={name}
      subtitle={END_LABELS[field][shownEnd]}
      onPress={() => openTechnique(id)}
      actions={
        <IconButton
          label={`Remover ligação com ${name}`}
          icon={X}
          tone="muted"
          onPress={removeLink}
        />
      }
    />
  );
}

function AddLinkChip({ technique, field }: { technique: Technique; field: LinkField }) {
  const techniquesById = useTable('techniques');
  const updateTechnique = useUpdateTechnique();
  const [isPicking, setIsPicking] = useState(false);
  const label = END_LABELS[field].target;
  const title = `Adicionar ${label.toLowerCase()}`;

  function addLink(targetId: string) {
    setIsPicking(false);
    const existingIds = technique[field].filter((linkedId) => techniquesById.has(linkedId));
    return updateTechnique({ id: technique.id, [field]: [...existingIds, targetId] });
  }

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={title}
        icon={Plus}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <TechniquePickerSheet
          title={title}
          subtitle={PICKER_SUBTITLES[field]}
          discipline={technique.discipline}
          excludedIds={[technique.id, ...technique[field]]}
          onSelect={addLink}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

export function LinksSection({ technique }: { technique: Technique }) {
  const techniquesById = useTable('techniques');
  const links = useMemo(
    () => listTechniqueLinks(technique, techniquesById),
    [technique, techniquesById],
  );
  return (
    <Section title="Ligações">
      {links.length > 0 && (
        <RowGroup>
          {links.map((link) => (
            <LinkRow
              key={`${link.field}/${link.source.id}/${link.target.id}`}
              link={link}
              shownEnd={link.source.id === technique.id ? 'target' : 'source'}
            />
          ))}
        </RowGroup>
      )}
      <ChipRow>
        <AddLinkChip technique={technique} field="followUpIds" />
        <AddLinkChip technique={technique} field="counterIds" />
      </ChipRow>
    </Section>
  );
}
