import { nameOf, type Archive, type Person } from '@mailsearch/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { ChoiceRow } from '@/components/ChoiceRow';
import { TextField } from '@/components/TextField';
import { useArchive } from '@/shared/archive-context';
import { queryClient, queryKeys } from '@/shared/query-client';
import { useQueryRun } from '@/store/query-run';
import { searchQuery } from './list-queries';

const MAX_SENDERS = 12;
const MAX_NAME_LENGTH = 100;
/** Of the window. The list keeps this height, so that the field stays put while it narrows. */
const LIST_SHARE = 0.5;

/** The senders of what the question finds. If it finds nothing, those who write most. */
async function sendersFor(archive: Archive, typed: string): Promise<Person[]> {
  const { question, choices, overrides } = useQueryRun.getState();
  if (typed || !question) return archive.search.senders(typed, MAX_SENDERS);
  const asked = { question, overrides, choices: { ...choices, from: null } };
  // The list says why a question failed.
  const found = await queryClient.fetchQuery(searchQuery(archive, asked)).catch(() => null);
  const senders = (found?.results ?? []).map(({ from }) => from).filter(({ address }) => address);
  if (senders.length === 0) return archive.search.senders('', MAX_SENDERS);
  return [...new Map(senders.map((from) => [from.address.toLowerCase(), from])).values()];
}

interface SenderPickerProps {
  chosen: Person | null;
  onPick(sender: Person | null): void;
}

export function SenderPicker({ chosen, onPick }: SenderPickerProps): ReactElement {
  const { t } = useTranslation();
  const archive = useArchive();
  const { height } = useWindowDimensions();
  const [typed, setTyped] = useState('');
  const { data: senders = [] } = useQuery({
    queryKey: [...queryKeys.senders, typed],
    queryFn: () => sendersFor(archive, typed),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const isChosen = ({ address }: Person): boolean =>
    address.toLowerCase() === chosen?.address.toLowerCase();
  const listed = chosen && !typed ? [chosen, ...senders.filter((one) => !isChosen(one))] : senders;
  const pickTyped = (): void => onPick(typed ? { name: typed, address: '' } : null);

  return (
    <>
      <TextField
        label={t('search.senders.field')}
        onChangeText={(text) => setTyped(text.trim())}
        onSubmitEditing={pickTyped}
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="search"
        autoComplete="off"
      />
      <View
        role="radiogroup"
        aria-label={t('search.senders.title')}
        style={{ minHeight: height * LIST_SHARE }}
      >
        <ChoiceRow
          title={typed ? t('search.senders.named', { typed }) : t('search.senders.anyone')}
          checked={!typed && !chosen}
          onPress={pickTyped}
        />
        {listed.slice(0, MAX_SENDERS).map((sender) => (
          <ChoiceRow
            key={sender.address}
            title={nameOf(sender)}
            description={sender.name ? sender.address : undefined}
            checked={isChosen(sender)}
            onPress={() => onPick(sender)}
          />
        ))}
      </View>
    </>
  );
}
