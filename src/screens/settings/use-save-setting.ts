import { saveSetting, type Settings } from '@/domain/settings/settings';
import { useWrite } from '@/hooks/use-write';
import { showErrorToast } from '@/state/toast';

type SaveSetting = <Key extends keyof Settings>(
  key: Key,
  value: NonNullable<Settings[Key]>,
) => void;

export function useSaveSetting(): SaveSetting {
  const write = useWrite();
  return (key, value) => {
    write((writer) => saveSetting(writer, key, value)).catch(showErrorToast);
  };
}
