import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { AccountSection } from '../accounts/account-section';
import { TransferSection } from '../imports/transfer-section';
import { StorageSection } from '../media/storage-section';
import { BlockedSection } from '../moderation/blocked-section';
import { ReminderSection } from '../reminders/reminder-section';
import { ThemeSection } from './theme-section';

export function SettingsScreen() {
  return (
    <Screen title="Ajustes" back>
      <Column gap="xl">
        <ThemeSection />
        <ReminderSection />
        <StorageSection />
        <TransferSection />
        <BlockedSection />
        <AccountSection />
      </Column>
    </Screen>
  );
}
