import { formatCount } from '@diario/core/rules/format';
import { mergeEdits } from '@diario/core/sync/queue';
import type { QueuedWrite, RefusedWrite } from '@diario/core/sync/queued-write';
import { useState } from 'react';
import { useAccount } from '../../data/contexts';
import { useOutcomeToast } from '../../data/use-outcome-toast';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useConfirm } from '../../ui/use-confirm';
import { RefusedWriteSheet } from './refused-write-sheet';
import { formatWriteContent, listWriteFields } from './write-fields';

export function RefusedWriteCard({ write, refusal, dependents }: RefusedWrite) {
  const { diary } = useAccount();
  const confirm = useConfirm();
  const reportOutcome = useOutcomeToast();
  const [isEditing, setIsEditing] = useState(false);
  const canRetry = refusal.code !== 'deleted';

  async function discardWrite() {
    const dependentsText = formatCount(dependents.length, 'registro ligado', 'registros ligados');
    const isConfirmed = await confirm({
      title: 'Descartar este registro?',
      message: `Ele será apagado deste aparelho${dependents.length > 0 ? `, com ${dependentsText} a ele` : ''}.`,
      confirmLabel: 'Descartar',
      destructive: true,
    });
    if (isConfirmed) await reportOutcome(diary.discardWrite(write.key));
  }

  return (
    <Card>
      <WriteContent write={write} />
      {dependents.map((dependent) => (
        <WriteContent key={dependent.key} write={dependent} detail="ligado ao registro acima" />
      ))}
      <Text tone="error">{refusal.message}</Text>
      <Row wrap>
        {canRetry && listWriteFields(write).length > 0 && (
          <Button variant="tinted" compact fill label="Editar" onPress={() => setIsEditing(true)} />
        )}
        {canRetry && (
          <Button
            variant="tinted"
            compact
            fill
            label="Reenviar"
            onPress={() => reportOutcome(diary.retryWrite(write.key))}
          />
        )}
        <Button
          variant="danger"
          compact
          fill
          label="Descartar"
          onPress={() => void discardWrite()}
        />
      </Row>
      {isEditing && (
        <RefusedWriteSheet
          write={mergeEdits(dependents, write)}
          refusal={refusal}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}

function WriteContent({ write, detail }: { write: QueuedWrite; detail?: string }) {
  const content = formatWriteContent(write);
  return (
    <Section title={write.label} detail={detail}>
      {!!content && <Text selectable>{content}</Text>}
    </Section>
  );
}
