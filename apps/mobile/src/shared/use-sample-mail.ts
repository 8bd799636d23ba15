import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useArchive } from '@/shared/archive-context';
import { i18n, language } from './i18n';
import { notify } from './notify';
import { forgetDeletedMail } from './query-client';

type Change = UseMutationResult<void, Error, void>;

// Loading replaces earlier sample mail, so it deletes too.
const OUTCOME = {
  onError: () => notify({ tone: 'error', title: i18n.t('refresh.sampleFailed') }),
  onSettled: forgetDeletedMail,
};

export function useSampleMail(): { load: Change; remove: Change } {
  const { sample } = useArchive();
  return {
    load: useMutation({ mutationFn: () => sample.load(language), ...OUTCOME }),
    remove: useMutation({ mutationFn: () => sample.remove(), ...OUTCOME }),
  };
}
