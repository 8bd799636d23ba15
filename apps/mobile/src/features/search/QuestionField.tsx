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

/** Keys closer together than this are a burst, which is searched once it ends. */
const TYPING_PAUSE_MS = 120;

/** The input owns its text: writing a value back to it would break off a Japanese composition. */
export function QuestionField(): ReactElement {
  const { t } = useTranslation();
  const archive = useArchive();
  const input = useRef<TextInput>(null);
  const [initial] = useState(() => useQueryRun.getState().question);
  const [{ typed, waitMs }, setTyping] = useState({ typed: initial, waitMs: 0 });
  const lastKeyAt = useRef(-Infinity);
  useEffect(() => {
    const timer = setTimeout(() => setQuestion(typed), waitMs);
    return () => clearTimeout(timer);
  }, [typed, waitMs]);

  const type = (text: string): void => {
    const inBurst = performance.now() - lastKeyAt.current < TYPING_PAUSE_MS;
    lastKeyAt.current = performance.now();
    setTyping({ typed: text, waitMs: text && inBurst ? TYPING_PAUSE_MS : 0 });
    void archive.answers.warm();
  };
  const clear = (): void => {
    input.current?.clear();
    input.current?.focus();
    setTyping({ typed: '', waitMs: 0 });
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
