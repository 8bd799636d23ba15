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
import { followTyping } from './follow-typing';
import { submitQuestion } from './submit-question';

/** The input owns its text: writing a value back to it would break off a Japanese composition. */
export function QuestionField(): ReactElement {
  const { t } = useTranslation();
  const archive = useArchive();
  const input = useRef<TextInput>(null);
  const [initial] = useState(() => useQueryRun.getState().question);
  const [hasText, setHasText] = useState(initial !== '');
  const typed = useRef(initial);
  const [typing] = useState(() => followTyping(setQuestion));
  useEffect(() => typing.cancel, [typing]);

  const change = (text: string): void => {
    typed.current = text;
    setHasText(text !== '');
    typing.change(text);
  };
  const type = (text: string): void => {
    change(text);
    void archive.answers.warm();
  };
  const clear = (): void => {
    input.current?.clear();
    input.current?.focus();
    change('');
  };
  return (
    <InputBox
      ref={input}
      defaultValue={initial}
      onChangeText={type}
      onSubmitEditing={() => void submitQuestion(archive, typed.current)}
      aria-label={t('search.field')}
      placeholder={t('search.placeholder')}
      enterKeyHint="search"
      autoComplete="off"
      testID="query"
      leading={<Icon icon={Search} color="idleIcon" />}
      trailing={
        hasText ? (
          <IconButton small icon={X} color="secondary" label={t('search.clear')} onPress={clear} />
        ) : null
      }
      {...useRefreshAction()}
    />
  );
}
