import { groupByMonth } from '@diario/core/rules/history';
import { formatTotals, sumCheckIns } from '@diario/core/rules/totals';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useMemo } from 'react';
import { useProfile } from '../../data/use-diary';
import { useDiaryWhileFocused } from '../../data/use-diary-while-focused';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { HistoryList } from '../check-ins/history-list';
import { useCheckInsWhileFocused } from '../check-ins/use-check-ins-while-focused';
import { ImportButton } from '../imports/import-button';
import { BeltsCard } from './belts-card';
import { EditProfileButton } from './edit-profile-button';
import { ProfileLinks } from './profile-links';
import { WeeklyChart } from './weekly-chart';

export function ProfileScreen() {
  const profile = useProfile();
  const checkIns = useCheckInsWhileFocused();
  const trainedDates = useDiaryWhileFocused((view) => view.summary.trainedDates);
  const months = useMemo(() => groupByMonth(checkIns), [checkIns]);
  if (!profile) return null;
  const hasTrained = !!trainedDates?.size;

  return (
    <Screen
      title={profile.displayName}
      maxTitleLines={2}
      subtitle={hasTrained ? `${formatTotals(sumCheckIns(checkIns))} no tatame` : undefined}
      leading={<EditProfileButton profile={profile} />}
      actions={
        <IconButton label="Ajustes" icon={Settings} onPress={() => router.navigate('/ajustes')} />
      }
      scroll={false}
    >
      <HistoryList
        months={months}
        header={
          <>
            <BeltsCard checkIns={checkIns} />
            {hasTrained && (
              <WeeklyChart trainedDates={trainedDates} weeklyGoal={profile.weeklyGoal} />
            )}
            <ProfileLinks />
            {hasTrained && (
              <Button
                variant="tinted"
                compact
                label="Buscar no histórico"
                icon={Search}
                onPress={() => router.navigate('/historico')}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            title="Nenhum treino ainda"
            message="Seus check-ins aparecem aqui, mês a mês."
            action={{
              label: 'Registrar treino',
              compact: true,
              onPress: () => router.navigate('/check-in'),
            }}
          >
            <ImportButton />
          </EmptyState>
        }
      />
    </Screen>
  );
}
