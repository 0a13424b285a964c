import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { Linking } from 'react-native';
import { useServices } from '../../data/contexts';
import { useProfile } from '../../data/use-diary';
import type { ReminderService } from '../../platform/reminders';
import { TimeField } from '../../ui/date-time-field';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { RowGroup } from '../../ui/row-frame';
import { Section } from '../../ui/section';
import { SwitchRow } from '../../ui/switch-row';
import { useSaveSetting } from '../settings/use-save-setting';
import { useNotificationPermission } from './use-notification-permission';

const DEFAULT_REMINDER_TIME = '19:00';

export function ReminderSection() {
  const { reminders } = useServices();
  return (
    <Section title="Lembrete">
      {reminders ? (
        <ReminderControls reminders={reminders} />
      ) : (
        <ListRow
          icon={BellOff}
          title="Só no aplicativo para celular"
          subtitle="O navegador não agenda lembretes de treino."
        />
      )}
    </Section>
  );
}

function ReminderControls({ reminders }: { reminders: ReminderService }) {
  const reminderTime = useProfile()?.reminderTime;
  const saveSetting = useSaveSetting();
  const { permission, requestPermission } = useNotificationPermission(reminders);
  const isEnabled = !!reminderTime;

  async function setEnabled(shouldEnable: boolean) {
    await saveSetting({ reminderTime: shouldEnable ? DEFAULT_REMINDER_TIME : null });
    if (shouldEnable) await requestPermission();
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Bell}
          label="Lembrete diário"
          subtitle="Não toca se você já fez check-in no dia."
          checked={isEnabled}
          onChange={setEnabled}
        />
        {isEnabled && (
          <ListRow
            title="Horário"
            actions={
              <TimeField
                label="Horário do lembrete"
                hideLabel
                value={reminderTime}
                onChange={(time) => saveSetting({ reminderTime: time })}
              />
            }
          />
        )}
      </RowGroup>
      {isEnabled && permission === 'undetermined' && (
        <Notice
          message="Para o lembrete tocar neste aparelho, permita as notificações."
          action={{ label: 'Permitir notificações', onPress: requestPermission }}
        />
      )}
      {isEnabled && permission === 'denied' && (
        <Notice
          icon={BellOff}
          message="As notificações estão bloqueadas, então o lembrete não vai tocar. Libere-as nas configurações do aparelho."
          action={{ label: 'Abrir configurações', onPress: () => Linking.openSettings() }}
        />
      )}
    </>
  );
}
