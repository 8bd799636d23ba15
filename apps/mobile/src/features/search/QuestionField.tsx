import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { InputBox } from '@/components/InputBox';
import { useRefreshAction } from '@/features/refresh/use-refresh';
import { useArchive } from '@/shared/archive-context';
import { setQuestion, useQueryRun } from '@/store/query-run';
import { submitQuestion } from './submit-question';

const TYPING_PAUSE_MS = 120;

/** The input owns its text: writing a value back to it would break off a Japanese composition. */
export function QuestionField(): ReactElement {
  const { t } = useTranslation();
  const archive = useArchive();
  const input = useRef<TextInput>(null);
  const [initial] = useState(() => useQueryRun.getState().question);
  const [typed, setTyped] = useState(initial);
  useEffect(() => {
    const timer = setTimeout(() => setQuestion(typed), typed ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed]);

  const type = (text: string): void => {
    setTyped(text);
    void archive.answers.warm();
  };
  const clear = (): void => {
    input.current?.clear();
    input.current?.focus();
    setTyped('');
  };
  return (
    <InputBox
      ref={input}
      defaultValue={initial}
      onChangeText={type}
      onSubmitEditing={() => void submitQuestion(archive, typed)}
      aria-label={t('search.field')}
      placeholder={t('search.placeholder')}
      enterKeyHint="search"
      autoComplete="off"
      testID="query"
      leading={<Icon icon={Search} color="idleIcon" />}
      trailing={
        typed ? (
          <IconButton small icon={X} color="secondary" label={t('search.clear')} onPress={clear} />
        ) : null
      }
      {...useRefreshAction()}
    />
  );
}
