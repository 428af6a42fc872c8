import { ChoiceSetting } from '@/components/settings/ChoiceSetting';
import { RETENTION_CHOICES } from '@/domain/settings';
import { useRetentionChange } from '@/hooks/recycler/useRetentionChange';
import { attempt } from '@/store/notices';
import { useSettings } from '@/store/settings';

const CHOICES = RETENTION_CHOICES.map((days) => ({
  value: days,
  label: `${days} days`,
  icon: 'calendar-clear-outline' as const,
}));

export function RetentionSetting() {
  const changeRetention = useRetentionChange();
  return (
    <ChoiceSetting
      label="Recycler retention"
      icon="trash-outline"
      accent="amber"
      choices={CHOICES}
      chosen={useSettings((settings) => settings.retentionDays)}
      onChoose={(days) => attempt(changeRetention(days))}
    />
  );
}
