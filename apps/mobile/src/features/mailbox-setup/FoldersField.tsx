import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { FieldStack } from './FieldStack';
import type { MailboxForm } from './use-mailbox-form';

export function FoldersField({ form }: { form: MailboxForm }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value: folders },
    fieldState,
  } = useController({ control: form.api.control, name: 'folders' });
  const remove = (name: string): void =>
    form.set(
      'folders',
      folders.filter((folder) => folder !== name),
    );

  return (
    <FieldStack>
      <Text bold variant="small">
        {t('mailbox.folders.title')}
      </Text>
      <ChipRow>
        {folders.map((name) => (
          <Chip
            selected
            key={name}
            icon={X}
            label={name}
            accessibilityLabel={t('mailbox.folders.remove', { name })}
            onPress={() => remove(name)}
          />
        ))}
      </ChipRow>
      <TextField
        ref={ref}
        label={t('mailbox.folders.another')}
        hint={t('mailbox.folders.hint')}
        error={fieldState.error?.message}
        value={form.folderDraft}
        returnKeyType="done"
        onChangeText={form.setFolderDraft}
        onSubmitEditing={form.addDraftedFolder}
        testID="field-folder"
        trailing={
          <IconButton
            small
            icon={Plus}
            color="accentText"
            label={t('mailbox.folders.add')}
            disabled={form.folderDraft === ''}
            onPress={form.addDraftedFolder}
          />
        }
      />
    </FieldStack>
  );
}
