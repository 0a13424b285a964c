import type { Technique } from '@diario/core/api/techniques';
import { listTechniqueLinks, type TechniqueLink } from '@diario/core/rules/technique-links';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import { useTable } from '../../data/use-diary';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-frame';
import { Section } from '../../ui/section';
import { useConfirm } from '../../ui/use-confirm';
import { openTechnique } from './navigation';
import { useUpdateTechnique } from './use-update-technique';

/** What the technique at each end of a link is to the one at the other end. */
const END_LABELS = {
  followUpIds: { target: 'Continuação', source: 'Leva a esta técnica' },
  counterIds: { target: 'Contra-ataque', source: 'Contra-atacada por esta técnica' },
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

export function LinksSection({ technique }: { technique: Technique }) {
  const techniquesById = useTable('techniques');
  const links = useMemo(
    () => listTechniqueLinks(technique, techniquesById),
    [technique, techniquesById],
  );
  if (links.length === 0) return null;
  return (
    <Section title="Ligações">
      <RowGroup>
        {links.map((link) => (
          <LinkRow
            key={`${link.field}/${link.source.id}/${link.target.id}`}
            link={link}
            shownEnd={link.source.id === technique.id ? 'target' : 'source'}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
