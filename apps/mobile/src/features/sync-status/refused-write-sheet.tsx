import { durationField } from '@diario/core/api/fields';
import { parseInput } from '@diario/core/api/parse-input';
import { buildCheckInTimes } from '@diario/core/rules/check-in-defaults';
import type { RefusedWrite } from '@diario/core/sync/queued-write';
import { useState } from 'react';
import { object } from 'yup';
import { useAccount, useServices } from '../../data/contexts';
import { getErrorMessage } from '../../data/error-message';
import { useToday } from '../../data/use-today';
import { DateField } from '../../ui/date-time-field';
import { Sheet } from '../../ui/sheet';
import { SubmitButton } from '../../ui/submit-button';
import { TextField } from '../../ui/text-field';
import { useGuardedClose } from '../../ui/use-discard-guard';
import { listWriteFields, type WriteField } from './write-fields';

const durationSchema = object({ durationMin: durationField });

interface RefusedWriteSheetProps extends Pick<RefusedWrite, 'write' | 'refusal'> {
  onClose: () => void;
}

/** Edits a write of any route. The server validates it again, and a new refusal is listed again. */
export function RefusedWriteSheet({ write, refusal, onClose }: RefusedWriteSheetProps) {
  const { diary } = useAccount();
  const { clock } = useServices();
  const [changes, setChanges] = useState<Record<string, string>>({});
  const [errorMessage, setErrorMessage] = useState<string>();
  const fields = listWriteFields(write);
  const closeSheet = useGuardedClose(Object.keys(changes).length > 0, onClose);

  /** A check-in's instants must agree with its date. */
  function rebuildTimes() {
    const isStale = 'localDate' in changes || refusal.code === 'date_mismatch';
    const localDate = changes.localDate ?? fields.find(({ name }) => name === 'localDate')?.value;
    if (!isStale || !localDate || !('occurredAt' in write.input)) return {};
    return buildCheckInTimes(localDate, undefined, clock.now());
  }

  async function retryWrite() {
    try {
      const duration = parseInput(durationSchema, changes);
      await diary.retryWrite(write.key, { ...changes, ...duration, ...rebuildTimes() });
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return (
    <Sheet
      title={write.label}
      subtitle={refusal.fields ? undefined : refusal.message}
      onClose={closeSheet}
      footer={
        <SubmitButton label="Salvar e reenviar" errorMessage={errorMessage} onPress={retryWrite} />
      }
    >
      {fields.map((field) => (
        <WriteFieldInput
          key={field.name}
          {...field}
          value={changes[field.name] ?? field.value}
          error={field.name in changes ? undefined : refusal.fields?.[field.name]}
          onChange={(value) => setChanges({ ...changes, [field.name]: value })}
        />
      ))}
    </Sheet>
  );
}

interface WriteFieldInputProps extends WriteField {
  error?: string;
  onChange: (value: string) => void;
}

function WriteFieldInput({ name, kind, onChange, ...field }: WriteFieldInputProps) {
  const today = useToday();
  if (kind === 'date') return <DateField {...field} max={today} onChange={onChange} />;
  return (
    <TextField
      {...field}
      multiline={kind === 'paragraph'}
      inputMode={kind === 'duration' ? 'numeric' : 'text'}
      onChangeText={onChange}
    />
  );
}
