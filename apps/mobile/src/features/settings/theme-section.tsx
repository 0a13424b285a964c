import type { ThemePreference } from '@diario/core/api/profile';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import { useProfile } from '../../data/use-diary';
import type { Option } from '../../ui/option';
import { Section } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { useSaveSetting } from './use-save-setting';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'system', label: 'Sistema', icon: Smartphone },
  { value: 'light', label: 'Claro', icon: Sun },
  { value: 'dark', label: 'Escuro', icon: Moon },
];

export function ThemeSection() {
  const profile = useProfile();
  const saveSetting = useSaveSetting();
  return (
    <Section title="Tema">
      <SegmentedControl
        label="Tema"
        hideLabel
        options={THEME_OPTIONS}
        value={profile?.theme}
        onChange={(theme) => saveSetting({ theme })}
      />
    </Section>
  );
}
